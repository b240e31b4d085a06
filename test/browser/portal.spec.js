import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { axeFaults, button, dialog, expect, field, test } from '../support/browser.js';
import { createTestDesktop } from '../support/desktop.js';
import { addAdministrator } from '../support/portal.js';

const LONG_NAME = `Harrowgate ${'Intercontinental'.repeat(4)} Marine Holdings (Cayman) Ltd.`;

// An id, an ISO date, a snake_case or camelCase code, or a value that was never filled in.
const RAW_VALUE =
  /[\da-f]{8}-[\da-f]{4}|\d{4}-\d\d-\d\d|[a-z]_[a-z]|\b[a-z]+[A-Z]|undefined|null|\[object/;

test.beforeEach(async ({ backend, firm, context }) => {
  const [[name, value]] = (await addAdministrator(backend, firm)).portal.cookies;
  await context.addCookies([{ name, value, url: backend.url }]);
});

/** Gives every table some rows, and returns a page of each kind. */
const furnish = async (backend, firm) => {
  const { add, attorney, client } = firm;
  const step = await (await createTestDesktop(backend, firm)).handOver();
  const verdict = { decision: 'changes_requested', comment: LONG_NAME, documentVersion: 1 };
  await attorney.api.post(`/workflow-steps/${step.id}/submit`, verdict);
  const entity = await add.entity(LONG_NAME);
  const document = await add.document(entity);
  await attorney.api.delete(`/officers/${(await add.officer(entity)).id}?baseVersion=1`);
  const room = { id: randomUUID(), clientId: client.id, name: 'Heron', expiresOn: '2099-01-01' };
  await attorney.api.post('/rooms', room);
  const addition = { sourceDocumentId: document.id, audience: 'everyone' };
  await attorney.api.post(`/rooms/${room.id}/documents`, addition);

  return [
    ...['', 'sign-in', 'members', 'clients', 'reviews', 'workflows', 'deleted', 'audit', 'keys'],
    `members/${attorney.id}`,
    `members/${attorney.id}/rooms`,
    `clients/${client.id}`,
    `clients/${randomUUID()}`,
    `reviews/${step.id}`,
    `reviews/new/clients/${client.id}`,
    `reviews/new/documents/${document.id}`,
  ];
};

test('every page is accessible, in plain words, and fits a phone', async ({
  backend,
  firm,
  page,
}) => {
  const blocked = [];
  page.on('console', (line) => /Security Policy/.test(line.text()) && blocked.push(line.text()));

  for (const path of await furnish(backend, firm)) {
    await page.goto(`${backend.url}/admin/${path}`);
    for (const width of [390, 834, 1194]) {
      await page.setViewportSize({ width, height: 834 });
      const overflowing = await page
        .locator('html, .card')
        .evaluateAll((boxes) => boxes.filter((box) => box.scrollWidth > box.clientWidth).length);
      expect(overflowing, `${path} at ${width}`).toBe(0);
    }
    expect(await page.locator('body').innerText(), path).not.toMatch(RAW_VALUE);
    expect(await axeFaults(page), path).toEqual([]);
  }
  expect(blocked).toEqual([]);
});

test('a member is invited and disabled with the keyboard alone', async ({ backend, page }) => {
  const { keyboard } = page;
  await page.goto(`${backend.url}/admin/members/new`);
  await expect(field(page, 'Name')).toBeFocused();
  await keyboard.type('Nia Newcomer');
  await keyboard.press('Enter');

  await expect(field(page, 'E-mail')).toBeFocused();
  await expect(field(page, 'E-mail')).toHaveAccessibleDescription('This is required');
  await keyboard.type(`${randomUUID()}@firm.example`);
  await keyboard.press('Enter');
  await page.waitForURL(/members\/(?!new)/);

  await button(page, 'Disable').press('Enter');
  await expect(button(dialog(page), 'Cancel')).toBeFocused();
  await keyboard.press('Tab');
  await keyboard.press('Enter');
  await expect(page.getByRole('status')).toHaveText('Nia Newcomer can no longer sign in');
});

test('on a phone, the audit trail is filtered and exported', async ({ backend, firm, page }) => {
  await firm.add.entity('Alder Ltd.');
  await (await firm.addClient('Birch Group')).add.entity('Birch Ltd.');
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(`${backend.url}/admin`);
  await button(page, 'Menu').click();
  await page.getByRole('link', { name: 'Audit trail' }).click();

  await field(page, 'Kind of record').selectOption('Entity');
  await button(page, 'Client Any client').click();
  await field(page, 'Search clients').fill('birch');
  await button(page, 'Search').click();
  await page.waitForURL(/q=birch/);
  await page.getByRole('link', { name: 'Birch Group' }).click();
  await expect(page.getByRole('row')).toHaveText([/Birch Ltd\./]);

  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const exported = await text(await (await download).createReadStream());
  expect(exported).toContain('"Created","Entity","Birch Ltd."');
  expect(exported).not.toContain('Alder');
});
