import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { linkIn } from '../../dev/mailCatcher.js';
import { addDays, todayIn } from '../../domain/dates.js';
import {
  button,
  choose,
  dialog,
  enterCredentials,
  expect,
  field,
  pickFiles,
  shown,
  test,
} from '../support/browser.js';
import { makePdf, processed } from '../support/files.js';
import { openRoom, uploadVersion } from '../support/rooms.js';

test.use({ timezoneId: 'UTC' });

const tab = (page, name) => page.getByRole('tab', { name });
const logRows = (page) => page.getByRole('table', { name: 'Log' }).getByRole('row');
const pdfNamed = async (name) => ({
  name,
  mimeType: 'application/pdf',
  buffer: await makePdf(name),
});

const clockTime = (moment) =>
  new Date(moment)
    .toLocaleTimeString('en-CA', { timeStyle: 'short', timeZone: 'UTC' })
    .replace(/\s/g, ' ');

const read = async (page, title) => {
  await shown(page, title).click();
  await expect(shown(page, 'Page 1 of 1')).toBeVisible();
  await button(page, 'Back').click();
};

test('acceptance 9: from invitation to closing record, the owner sees a viewer’s view and its time', async ({
  backend,
  browser,
  firm,
  page,
  signIn,
}) => {
  test.slow();
  await firm.add.document(await firm.add.entity(), { title: 'Port lease' });
  await signIn(firm.attorney, 'rooms');
  await button(page, 'New room').first().click();
  await field(page, 'Name').fill('Project Heron');
  await field(page, 'Expiry').fill('31 March 2099');
  await button(page, 'Create room').click();
  await expect(shown(page, 'Alder Group · Open until 31 March 2099')).toBeVisible();

  const guest = { email: `${firm.id}@bidder.example`, password: 'a long enough password' };
  await button(page, 'Invite').click();
  await field(page, 'E-mail').fill(guest.email);
  await field(page, 'Name (optional)').fill('Lee Counsel');
  await field(page, 'Party').fill('Bidder A');
  await button(page, 'Send invitation').click();

  await button(page, 'Add documents').first().click();
  await button(page, 'From a minute book').click();
  await page.getByRole('checkbox', { name: 'Port lease' }).click();
  await button(page, 'Choose 1 document').click();
  await pickFiles(page, button(page, 'Upload files'), [await pdfNamed('Teaser.pdf')]);
  await expect(shown(page, 'Teaser.pdf')).toBeVisible();
  await button(page, 'Add').click();
  await expect(dialog(page).getByRole('alert')).toHaveText('Choose who can see this');
  await page.getByRole('radio', { name: 'Chosen parties' }).click();
  await page.getByRole('checkbox', { name: 'Bidder A' }).click();
  await button(page, 'Add').click();
  await expect(shown(page, '1.2 Teaser')).toBeVisible();
  await button(page, 'Rename “General”').click();
  await field(page, 'Name').fill('Contracts');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: '1 Contracts' })).toBeVisible();

  const guestPage = await browser.newPage();
  await guestPage.goto(linkIn(backend.mail.inbox.find(({ to }) => to === guest.email)));
  for (const box of [/^New password/, /^Repeat/])
    await guestPage.getByLabel(box).fill(guest.password);
  await guestPage.keyboard.press('Enter');
  await enterCredentials(guestPage, backend.mail, guest);
  await expect(guestPage.getByRole('navigation').getByRole('tab')).toHaveText([
    /Data rooms/,
    /Settings/,
  ]);
  await read(guestPage, '1.1 Port lease');
  await expect(button(guestPage, /^(Invite|Add documents|Actions for)/)).toHaveCount(0);
  await guestPage.close();

  const [{ id }] = (await firm.attorney.api.get('/rooms')).items;
  const [{ at }] = (await firm.attorney.api.get(`/rooms/${id}/events`)).items;
  await tab(page, 'Activity').click();
  await expect(logRows(page).first().getByRole('cell')).toContainText([
    'Lee Counsel',
    'Viewed',
    '1.1 Port lease, version 1',
    clockTime(at),
  ]);
  await expect(shown(page, 'Verified')).toBeVisible();
  await button(page, 'Lee Counsel viewed Port lease once').click();
  await expect(logRows(page)).toHaveCount(1);

  await button(page, 'Actions for Project Heron').click();
  await button(page, /Closing record/).click();
  await choose(page, 'Make the copy for', 'Bidder A');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download').click(),
  ]);
  expect(Object.keys(unzipSync(await readFile(await download.path())))).toEqual([
    'index.csv',
    'log.csv',
    '1 Contracts/1.1 Port lease v1.pdf',
    '1 Contracts/1.2 Teaser v1.pdf',
    'SHA256SUMS',
  ]);
});

test('acceptance 11: a member cannot see a room whose expiry is past', async ({
  backend,
  firm,
  page,
  signIn,
}) => {
  const room = await openRoom(firm);
  await signIn(await room.admit('Vi', 'viewer', 'A'));
  await expect(shown(page, 'Project Heron')).toBeVisible();

  await firm.attorney.api.patch(room.path, { expiresOn: addDays(todayIn(firm.timeZone), -1) });
  await page.goto(`${backend.url}/app${room.path}`);
  await expect(shown(page, 'This is not available')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'No data rooms yet')).toBeVisible();
});

test('a view made offline shows with its original time', async ({
  context,
  firm,
  page,
  signIn,
}) => {
  const room = await openRoom(firm);
  await room.upload('Lease');
  await signIn(firm.attorney, `rooms/${room.id}`);
  await read(page, '1.1 Lease');

  const inFlight = Date.now() - 3 * 60 * 60 * 1000;
  await context.setOffline(true);
  await page.clock.setFixedTime(inFlight);
  await read(page, '1.1 Lease');
  await page.clock.setSystemTime(Date.now());
  await tab(page, 'Activity').click();
  await expect(shown(page, 'Activity needs a connection')).toBeVisible();
  await context.setOffline(false);

  await expect(logRows(page)).toHaveCount(3);
  await expect(logRows(page).first().getByRole('cell')).toContainText([
    'Ada Attorney',
    'Offline, received',
    '1.1 Lease',
    clockTime(inFlight),
  ]);
});

test('an editor finds a clause, compares two versions and uploads a third', async ({
  backend,
  firm,
  page,
  signIn,
}) => {
  const room = await openRoom(firm);
  const first = await room.upload('Agreement', {
    file: await makePdf('The escrow is five percent.'),
  });
  const second = await uploadVersion(firm.attorney, first, 'The escrow is nine percent.');
  await signIn(await room.admit('Ed', 'editor', 'A'), `rooms/${room.id}`);
  await Promise.all([first, second].map((version) => processed(backend, version)));

  await page.getByRole('searchbox').fill('escrow');
  await shown(page, 'is nine percent').click();
  await button(page, 'Compare').click();
  await expect(shown(page, 'Change 1 of 1')).toBeVisible();

  await button(page, 'Actions for Agreement').click();
  await button(page, /Upload a new version/).click();
  await pickFiles(page, button(page, 'Choose a file'), await pdfNamed('Mark-up.pdf'));
  await expect(button(page, /^Mark-up\.pdf/)).toBeVisible();
  await button(page, 'Upload').click();
  await expect(shown(page, 'Earlier version: 2 of 3')).toBeVisible();
});
