import { linkIn } from '../../dev/mailCatcher.js';
import {
  appIsKeptOffline,
  button,
  dialog,
  enterCredentials,
  expect,
  field,
  shown,
  test,
} from '../support/browser.js';

test('acceptance 1: an attorney with no clients sees the empty state', async ({
  page,
  firm,
  signIn,
}) => {
  await signIn(await firm.addMember('Nia New'));
  await expect(shown(page, 'No clients assigned yet. Ask your administrator.')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([/Clients/, /Tasks/, /Data rooms/, /Settings/]);
});

test('sign-in says when the password is wrong, and when there is no network', async ({
  page,
  context,
  backend,
  firm,
}) => {
  await page.goto(`${backend.url}/app/`);
  await field(page, 'E-mail').fill(firm.attorney.email);
  await field(page, 'Password').fill('not the password');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Incorrect e-mail or password');

  await appIsKeptOffline(page);
  await context.setOffline(true);
  await page.reload();
  await expect(shown(page, 'Connect to sign in')).toBeVisible();
});

test('a forgotten password is reset from a link that opening does not use up', async ({
  page,
  backend: { url, mail },
  firm,
}) => {
  const { email } = firm.attorney;
  const password = 'four quite unrelated words';
  await page.goto(`${url}/app/`);
  await button(page, 'Forgot your password?').click();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send link').click();
  await expect.poll(() => mail.inbox[0]?.to).toBe(email);

  await page.goto(linkIn(mail.inbox[0]));
  await page.reload();
  await field(page, 'New password').fill(password);
  await field(page, 'Repeat password').fill(password);
  await button(page, 'Set password').click();
  await enterCredentials(page, mail, { email, password });
  await expect(page).toHaveURL(`${url}/app/clients`);
});

test('the page names the app while it loads, and on plain HTTP asks for HTTPS', async ({
  page,
  backend,
}) => {
  const origin = 'http://muniment.test';
  await page.route(`${origin}/**`, async (route) => {
    const url = route.request().url().replace(origin, backend.url);
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  const response = await page.goto(`${origin}/app/`);
  expect(await response.text()).toContain('<main id="launch">Muniment');
  await expect(page.getByRole('alert')).toContainText('needs HTTPS');
});

test('an administrator sees only Settings, and the next person starts at Clients', async ({
  page,
  firm,
  signIn,
}) => {
  await signIn(await firm.addMember('Al Admin', 'admin'), 'clients');
  await expect(page.getByRole('tab')).toHaveText([/Settings/]);
  await expect(shown(page, 'Last sync')).toBeVisible();
  const opened = page.context().waitForEvent('page');
  await button(page, 'Open the portal').click();
  await expect(await opened).toHaveURL(/\/admin/);

  await button(page, 'Sign out').click();
  await button(dialog(page), 'Sign out').click();
  await field(page, 'E-mail').waitFor();
  await signIn(firm.attorney, page.url().split('/app/')[1]);
  await expect(shown(page, 'Alder Group')).toBeVisible();
});
