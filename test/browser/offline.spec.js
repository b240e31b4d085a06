import {
  appIsKeptOffline,
  button,
  dialog,
  expect,
  field,
  pickFiles,
  shown,
  tab,
  test,
} from '../support/browser.js';
import { makePdf } from '../support/files.js';

let entity, api;

test.beforeEach(async ({ page, context, firm, signIn }) => {
  ({ api } = firm.attorney);
  entity = await firm.add.entity();
  await firm.add.entity('Never Opened Ltd.');
  await firm.add.document(entity, { title: 'Articles', file: await makePdf('Read on the plane.') });

  const fetched = page.waitForEvent('requestfinished', (request) =>
    request.url().includes('/file?'),
  );
  await signIn(firm.attorney, `clients/${firm.client.id}/${entity.id}/datasheet`);
  await Promise.all([fetched, appIsKeptOffline(page)]);
  await context.setOffline(true);
});

const addOfficer = async (page, name) => {
  await button(page, 'Add director or officer').first().click();
  await field(page, 'Name').fill(name);
  await button(page, 'Save').click();
  await expect(shown(page, name)).toBeVisible();
};

const namesOn = (path, name) => async () =>
  (await api.get(`${path}?entityId=${entity.id}`)).items.map((record) => record[name]).sort();

test('acceptance 8: an offline edit of what the server has since changed opens the conflict sheet', async ({
  page,
  context,
}) => {
  await api.patch(`/entities/${entity.id}`, {
    baseVersion: 1,
    registeredOffice: '2 Server Street',
  });
  await button(page, 'Edit').click();
  await field(page, 'Registered office').fill('1 Tablet Terrace');
  await button(page, 'Save').click();
  await expect(shown(page, 'Waiting to sync').first()).toBeVisible();
  await context.setOffline(false);

  const sheet = page.getByRole('dialog', { name: 'Conflicting changes' });
  await expect(sheet).toContainText(/Changed on the server by Ada Attorney · \w+, \d+:\d\d/);
  await expect(sheet.getByRole('group', { name: 'Registered office' })).toContainText(
    /Mine1 Tablet TerraceServer2 Server Street/,
  );
  await expect(button(sheet, 'Use server')).toBeVisible();
  await button(sheet, 'Keep mine').click();
  await expect
    .poll(() => api.get(`/entities/${entity.id}`))
    .toMatchObject({ registeredOffice: '1 Tablet Terrace' });
});

test('after a reload with no network, the attorney reads, edits and uploads', async ({
  page,
  context,
}) => {
  await page.reload();
  await expect(shown(page, /^Offline · copy from .*\d+:\d\d/)).toBeVisible();
  await addOfficer(page, 'Ann Aloft');

  await tab(page, 'Documents').click();
  await button(page, 'Upload').click();
  const file = {
    name: 'Consent.pdf',
    mimeType: 'application/pdf',
    buffer: await makePdf('Signed aloft.'),
  };
  await pickFiles(page, button(page, 'Choose a file'), file);
  await button(dialog(page), 'Upload').click();
  await expect(button(page, /^Consent Waiting to sync/)).toBeVisible();
  await page.reload();

  for (const [title, words] of [
    [/^Articles/, 'Read on the plane.'],
    [/^Consent/, 'Signed aloft.'],
  ]) {
    await button(page, title).click();
    await expect(shown(page, words)).toBeVisible();
    await button(page, 'Back').click();
  }
  await button(page, /^Never Opened/).click();
  await expect(shown(page, 'Not on this device')).toBeVisible();

  await context.setOffline(false);
  await expect(shown(page, 'No documents yet')).toBeVisible();
  await expect.poll(namesOn('/documents', 'title')).toEqual(['Articles', 'Consent']);
  await expect.poll(namesOn('/officers', 'personName')).toEqual(['Ann Aloft']);
});

test('two tabs share one queue, and send each change once', async ({ page, context }) => {
  const second = await context.newPage();
  await second.goto(page.url());
  await Promise.all([addOfficer(page, 'From One'), addOfficer(second, 'From Two')]);
  await expect(shown(page, 'From Two')).toBeVisible();
  await expect(shown(second, 'From One')).toBeVisible();

  await context.setOffline(false);
  await expect(shown(page, 'Waiting to sync')).toHaveCount(0);
  await tab(second, 'Settings').click();
  await expect(shown(second, 'Up to date')).toBeVisible();
  expect(await namesOn('/officers', 'personName')()).toEqual(['From One', 'From Two']);
});

test('Settings lists pending work, which only the user discards', async ({ page, context }) => {
  await addOfficer(page, 'Kept');
  await addOfficer(page, 'Mistake');
  await tab(page, 'Settings').click();
  await button(page.getByRole('group', { name: 'Add appointment “Mistake”' }), 'Discard').click();
  await button(dialog(page), 'Discard').click();
  await button(page, 'Clear cache').click();
  await button(dialog(page), 'Clear cache').click();
  await expect(shown(page, /^0\sKB/)).toBeVisible();

  await button(page, 'Sign out').click();
  await button(page, 'Sync and sign out').click();
  await expect(dialog(page).getByRole('alert')).toContainText('you are still signed in');
  await context.setOffline(false);
  await button(dialog(page), 'Sign out').click();
  await expect(field(page, 'E-mail')).toBeVisible();
  expect(await namesOn('/officers', 'personName')()).toEqual(['Kept']);
});
