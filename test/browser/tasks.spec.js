import { acknowledgeDecisions, connectDesktop } from '../../dev/desktop/standIn.js';
import {
  test as base,
  appIsKeptOffline,
  button,
  expect,
  field,
  shown,
  tab,
} from '../support/browser.js';
import { createTestDesktop } from '../support/desktop.js';
import { processed } from '../support/files.js';

const test = base.extend({
  desktop: async ({ backend, firm }, provide) => {
    const desktop = await createTestDesktop(backend, firm);
    const stop = acknowledgeDecisions(connectDesktop(backend.url, desktop.key), { everyMs: 100 });
    await provide(desktop);
    await stop();
  },

  stepOnScreen: async ({ page, firm, desktop, signIn }, provide) => {
    const step = await desktop.handOver();
    await signIn(firm.attorney, `tasks/${step.id}`);
    await expect(shown(page, 'Page 1 of 1')).toBeVisible();
    await provide(step);
  },
});

const choice = (page, name) => page.getByRole('radio', { name });
const submit = (page) => button(page, 'Submit and return to desktop');

const decide = async (page, decision, comment) => {
  await choice(page, decision).click();
  if (comment) await field(page, 'Comment').fill(comment);
  await submit(page).click();
};

const listFiles = () =>
  new Promise((resolve) => {
    indexedDB.open('muniment').onsuccess = ({ target: { result: database } }) => {
      const request = database.transaction('files').objectStore('files').getAllKeys();
      request.onsuccess = () => resolve(request.result);
    };
  });

const goOffline = async (page) => {
  await page.context().setOffline(true);
  await expect(shown(page, /^Offline/).first()).toBeVisible();
};

/** Resolves once the device's cache holds this many files of a type. */
const isCached = (page, extension, count) =>
  expect
    .poll(async () =>
      (await page.evaluate(listFiles)).filter(
        (path) => path.startsWith('cache/') && path.endsWith(extension),
      ),
    )
    .toHaveLength(count);

const goOnline = (page) => page.context().setOffline(false);

test('acceptance 6: Reject with no comment leaves submit disabled', async ({
  page,
  firm,
  desktop,
  signIn,
}) => {
  await desktop.handOver();
  await signIn(firm.attorney, 'tasks');
  await button(page, /Agreement.*Pending.*Desktop · Closing approvals.*Due 8 Jan 2099/).click();
  await expect(shown(page, 'In progress').last()).toBeVisible();

  await choice(page, 'Reject').click();
  await expect(submit(page)).toBeDisabled();
  await field(page, 'Comment').fill('   ');
  await expect(submit(page)).toBeDisabled();
  await field(page, 'Comment').fill('The price is wrong.');
  await expect(submit(page)).toBeEnabled();

  const task = page.url();
  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(shown(page, 'has not been posted')).toBeVisible();
  await page.goto(task);
  await expect(field(page, 'Comment')).toHaveValue('The price is wrong.');
});

test('acceptance 7: an offline approval is returned after reconnecting', async ({
  page,
  firm,
  desktop,
  signIn,
}) => {
  await desktop.handOver({ title: 'Lease', dueOn: '2099-02-01' });
  await desktop.handOver();
  await signIn(firm.attorney, 'settings');
  await expect(tab(page, 'Tasks: 2')).toBeVisible();
  await isCached(page, '.pdf', 2);
  await appIsKeptOffline(page);
  await goOffline(page);

  await tab(page, 'Tasks').click();
  await button(page, /Agreement/).click();
  await expect(shown(page, 'Page 1 of 1')).toBeVisible();
  await decide(page, 'Approve');
  await expect(page.getByRole('heading', { name: 'Lease' })).toBeVisible();
  await tab(page, 'Tasks: 1').click();
  await expect(button(page, /Agreement.*Approved.*Waiting to sync/)).toBeVisible();

  await goOnline(page);
  await expect(button(page, /Agreement.*Approved.*Returned/)).toBeVisible();
  await tab(page, 'Settings').click();
  await expect(shown(page, /^Pending changes\s*0$/)).toBeVisible();
});

test('a decision on version 1 is refused once version 2 has arrived, and keeps its comment', async ({
  page,
  desktop,
  stepOnScreen: step,
}) => {
  await goOffline(page);
  await decide(page, 'Approve', 'Fine at $100.');
  await desktop.putDocument(step.ref, 'The price is $900.');
  await goOnline(page);

  await isCached(page, '.pdf', 2);
  await button(page, /Agreement.*Change set aside/).click();
  await expect(shown(page, /decision on version 1 was not accepted/)).toBeVisible();
  await expect(field(page, 'Comment')).toHaveValue('Fine at $100.');
  await decide(page, 'Reject', 'Not at $900.');

  await expect(button(page, /could not be synced/)).toHaveCount(0);
  await expect
    .poll(() => desktop.api.get(`/steps/${step.ref}`))
    .toMatchObject({ decision: 'rejected', comment: 'Not at $900.', decidedFileVersion: 2 });
});

test('a version that arrives during reading must be opened first, and its redline works offline', async ({
  page,
  backend,
  desktop,
  stepOnScreen: step,
}) => {
  await choice(page, 'Approve').click();
  await goOffline(page);
  const { versions } = await desktop.putDocument(step.ref, 'The price is $900.');
  for (const version of versions) await processed(backend, version);
  await goOnline(page);

  await expect(shown(page, 'Version 2 has arrived')).toBeVisible();
  await expect(shown(page, 'Alder Marine Ltd. · Version 1')).toBeVisible();
  await expect(submit(page)).toHaveCount(0);
  await button(page, 'Read version 2').click();
  await expect(submit(page)).toBeDisabled();

  await isCached(page, '.json', 1);
  await goOffline(page);
  await choice(page, 'Changes since version 1').click();
  await expect(shown(page, 'Change 1 of 1')).toBeVisible();
});

test('a task that the desktop completed first says so and is read-only', async ({
  page,
  desktop,
  stepOnScreen: step,
}) => {
  await goOffline(page);
  await field(page, 'Comment').fill('Who signs?');
  await button(page, 'Post comment only').click();
  await expect(field(page, 'Comment')).toHaveValue('');
  await decide(page, 'Request changes', 'Name the signatory.');
  await desktop.api.post(`/steps/${step.ref}/complete`, { decision: 'approved' });
  await goOnline(page);

  await button(page, /Agreement.*Already completed on desktop/).click();
  await expect(shown(page, 'Who signs?')).toBeVisible();
  await expect(choice(page, 'Approve')).toHaveCount(0);
  await button(page, 'Dismiss').click();
  await expect(button(page, /could not be synced/)).toHaveCount(0);
  await expect(shown(page, 'Name the signatory.')).toBeVisible();
});

test('a task that was only opened offline leaves nothing behind when it is reassigned', async ({
  page,
  firm,
  desktop,
  signIn,
}) => {
  const step = await desktop.handOver();
  await page.route('**/documents/*/file*', (route) => route.fulfill({ status: 503 }));
  await signIn(firm.attorney, 'tasks');
  await button(page, /Agreement/).waitFor();
  await goOffline(page);
  await page.unrouteAll();
  await button(page, /Agreement/).click();
  await choice(page, 'Approve').click();
  await expect(shown(page, 'This version is not on this device yet')).toBeVisible();
  await expect(submit(page)).toBeDisabled();

  await desktop.resend(step, { assigneeRef: 'reader' });
  await goOnline(page);
  await expect(shown(page, 'This task is no longer yours')).toBeVisible();
  await expect(button(page, /could not be synced/)).toHaveCount(0);
});
