import { randomUUID } from 'node:crypto';
import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { codeIn } from '../../dev/mailCatcher.js';
import { givePassword } from '../../dev/sample/people.js';
import { startBackend } from './backend.js';
import { createTestFirm } from './firm.js';

export { expect };

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });

/** Text on the screen in front, and not on one that the stack keeps behind it. */
export const shown = (scope, text) => scope.getByText(text).filter({ visible: true });

export const tab = (page, name) => page.getByRole('tab', { name });

export const dialog = (page) => page.getByRole('dialog').last();

export const field = (scope, label) => scope.getByLabel(label, { exact: true });

/** Opens the select with this label and picks an option. */
export const choose = async (page, label, option) => {
  await button(page, new RegExp(`^${label}:`)).click();
  await dialog(page).getByRole('radio', { name: option }).first().click();
};

export const pickFiles = async (page, trigger, files) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()]);
  await chooser.setFiles(files);
};

/** What axe finds wrong with the page, of any impact or only of these `impacts`. */
export const axeFaults = async (page, impacts) => {
  // There are no frames, so axe needs no second page to gather their results in.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impacts?.includes(impact) ?? true)
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
};

/** Goes through the sign-in screen that the page is on, reading the code from the mail. */
export const enterCredentials = async (page, mail, { email, password }) => {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await field(page, 'One-time code').waitFor();
  await field(page, 'One-time code').fill(codeIn(mail.inbox.find(({ to }) => to === email)));
  await button(page, 'Verify').click();
  await page.getByRole('tab', { name: 'Settings' }).waitFor();
};

// Storing the app's files is much of a short test's work, so it waits for a test that needs it.
const holdOfflineCopy = () => {
  const { serviceWorker } = navigator;
  if (!serviceWorker) return;
  const register = serviceWorker.register.bind(serviceWorker);
  const { promise: released, resolve } = Promise.withResolvers();
  window.releaseOfflineCopy = resolve;
  serviceWorker.register = (url) => released.then(() => register(url));
};

/** Resolves once the browser holds the whole app, so that a reload works with no network. */
export const appIsKeptOffline = (page) =>
  expect
    .poll(() =>
      page.evaluate(async () => {
        window.releaseOfflineCopy();
        return Boolean(navigator.serviceWorker.controller && (await caches.match('/app/')));
      }),
    )
    .toBe(true);

/** Each worker has a real backend that serves the browser build, and each test has its own `firm`. */
export const test = base.extend({
  backend: [
    async ({ browserName: _unused }, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  firm: async ({ backend }, provide) => provide(await createTestFirm(backend)),

  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on(
      'console',
      (message) => /^\w+_(failed|unexpected)/.test(message.text()) && errors.push(message.text()),
    );
    await page.addInitScript(holdOfflineCopy);
    await provide(page);
    expect(errors).toEqual([]);
  },

  /** `signIn(user, path)` opens an address under /app/ and signs in there. */
  signIn: ({ backend, page: firstPage }, provide) =>
    provide(async (user, path = '', page = firstPage) => {
      const password = randomUUID();
      await givePassword(backend.context, user, password);
      await page.goto(`${backend.url}/app/${path}`);
      await enterCredentials(page, backend.mail, { email: user.email, password });
    }),
});
