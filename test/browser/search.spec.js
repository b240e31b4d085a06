import { readFile } from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import { addDays, todayIn } from '../../domain/dates.js';
import { button, dialog, expect, shown, test } from '../support/browser.js';
import { makeImage, makePdf, processed } from '../support/files.js';

test('a clause opens at its page, and offline only cached names are searched', async ({
  page,
  context,
  backend,
  signIn,
  firm: { add, attorney },
}) => {
  const entity = await add.entity('Bélanger Ltée');
  await add.officer(entity, { personName: 'Zoë Okafor' });
  await add.document(entity, { title: 'Scanned deed', file: await makeImage('png') });
  const file = await makePdf('Recitals', 'On a Change of Control the lease ends.', 'Signatures');
  await processed(backend, await add.document(entity, { title: 'Port lease', file }));
  await signIn(attorney);
  const field = page.getByRole('searchbox', { name: /^Search clients/ });

  await field.fill('"change of control"');
  await expect(button(page, /Port lease/)).toContainText('On a Change of Control the lease ends.');
  await button(page, /Port lease/).click();
  await expect(shown(page, 'Page 2 of 3')).toBeVisible();

  await button(page, 'Back').click();
  await field.fill('belanger');
  await button(page, /^Bélanger Ltée/).click();
  await expect(button(page, /^Scanned deed/)).toContainText('Not searchable');

  await button(page, 'Back').click();
  await context.setOffline(true);
  await field.fill('zoe');
  await expect(shown(page, /only the names and titles cached on this device/)).toBeVisible();
  await expect(button(page, /Zoë Okafor/)).toContainText('Director of Bélanger Ltée');
});

test('a deadline opens its filing, and leaves the list once filed offline', async ({
  page,
  context,
  signIn,
  firm,
}) => {
  const entity = await firm.add.entity();
  const today = todayIn(firm.timeZone);
  await firm.add.filing(entity, { formCode: 'Annual return', dueOn: addDays(today, -3) });
  await firm.add.filing(entity, { formCode: 'Form 22', dueOn: addDays(today, 10) });
  await signIn(firm.attorney);

  await button(page, 'Deadlines · 1 overdue').click();
  await expect(button(page, /Annual return/)).toContainText('days overdue');
  await button(page, /Form 22/).click();
  await expect(page.locator('[aria-current=true]', { hasText: 'Form 22' })).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Actions for Form 22').click();
  await button(page, 'Mark as filed today').click();
  await button(page, 'Back').click();
  await expect(button(page, /Alder Ltd. · Annual return/)).toBeVisible();
  await expect(button(page, /Form 22/)).toHaveCount(0);
});

test('the minute book PDF names unsynced changes, then ends in a download', async ({
  page,
  context,
  signIn,
  firm: { add, attorney, client },
}) => {
  const entity = await add.entity();
  await add.filing(entity);
  await add.document(entity, { file: await makePdf('One', 'Two') });
  await signIn(attorney, `clients/${client.id}/${entity.id}/filings`);
  await button(page, 'Actions for Form 22').click();
  await context.setOffline(true);
  await button(page, 'Mark as filed today').click();

  await button(page, 'Actions for Alder Ltd.').click();
  await button(page, 'Minute book as one PDF').click();
  await expect(dialog(page)).toContainText('Edit filing “Form 22”');
  await expect(button(page, 'Make PDF without it')).toBeDisabled();

  await context.setOffline(false);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Make PDF').click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^Alder Ltd\. minute book [\d-]+\.pdf$/);
  expect((await PDFDocument.load(await readFile(await download.path()))).getPageCount()).toBe(10);
  await expect(dialog(page)).toContainText('The PDF is ready: 10 pages');
});
