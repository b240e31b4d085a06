import { clauses } from '../../dev/bench/compare/layouts.js';
import { typeset } from '../../dev/sample/typeset.js';
import { appIsKeptOffline, button, choose, expect, shown, test } from '../support/browser.js';
import { makeDocx, makeImage, makePdf, withoutLibreOffice } from '../support/files.js';

const addVersions = async ({ add, attorney }, first, ...later) => {
  const { id, entityId } = await add.document(await add.entity(), { file: first });
  for (const [index, file] of later.entries()) {
    await attorney.api.post(`/documents/${id}/versions`, { baseVersion: index + 1, file });
  }
  return `documents/${entityId}/${id}`;
};

test('an attorney steps through the changes between any two versions, and opens a page', async ({
  page,
  firm,
  signIn,
}) => {
  const draft = (months, price) =>
    typeset('Agreement', [`It lasts ${months} months.`, ...clauses(20), `The price is ${price}.`]);
  const drafts = [
    draft('twelve', '$250,000'),
    draft('twelve', '$100,000'),
    draft('six', '$100,000'),
  ];
  await signIn(firm.reader, await addVersions(firm, ...(await Promise.all(drafts))));
  await page.setViewportSize({ width: 834, height: 600 });

  await button(page, 'Compare').click();
  await expect(shown(page, 'Change 1 of 1')).toBeVisible();
  await choose(page, 'Compare from', 'Version 1');
  await expect(shown(page, 'Change 1 of 2')).toBeVisible();
  await expect(button(page, 'Previous change')).toBeDisabled();

  const price = page.getByRole('group', { name: '(deleted: $250,000) (inserted: $100,000)' });
  await expect(price).not.toBeInViewport();
  await button(page, 'Next change').click();
  await expect(price).toBeInViewport();
  await expect(price.getByText('$250,000')).toHaveCSS('text-decoration-line', 'line-through');

  await button(page, 'Page 3: open in the document').click();
  await expect(button(page, 'Page 3 of 3')).toBeVisible();
});

test('a scan cannot be compared, and is never called unchanged', async ({ page, firm, signIn }) => {
  const path = await addVersions(firm, await makePdf('Terms'), await makeImage('png'));
  await signIn(firm.attorney, `${path}?since=1`);
  await expect(shown(page, 'These versions cannot be compared')).toBeVisible();
});

test('a Word file opens in the viewer, and again with no network', async ({
  page,
  context,
  firm,
  signIn,
}) => {
  test.skip(Boolean(withoutLibreOffice()), 'LibreOffice is not on PATH');
  await signIn(firm.attorney, await addVersions(firm, makeDocx(['#. The parties agree.'])));
  await expect(button(page, 'Page 1 of 1')).toBeVisible({ timeout: 60_000 });

  await appIsKeptOffline(page);
  await context.setOffline(true);
  await page.reload();
  await expect(button(page, 'Page 1 of 1')).toBeVisible();
});

test('a Word file with no preview offers its original', async ({ page, firm, signIn }) => {
  const cutShort = makeDocx(['Terms']).subarray(0, -100);
  await signIn(firm.attorney, await addVersions(firm, cutShort));
  await expect(shown(page, 'There is no preview of this file')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Open in…').click(),
  ]);
  expect(download.suggestedFilename()).toBe('upload.docx');
});
