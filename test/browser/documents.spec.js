import { writeFile } from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import {
  button,
  choose,
  dialog,
  expect,
  field,
  pickFiles,
  shown,
  test,
} from '../support/browser.js';
import { makeImage, makePdf } from '../support/files.js';

let entity;

test.beforeEach(async ({ firm }) => {
  entity = await firm.add.entity();
});

test('acceptance 12: a 60 MB PDF is rejected on the device', async ({
  page,
  firm,
  signIn,
}, info) => {
  const path = info.outputPath('large.pdf');
  await writeFile(path, Buffer.concat([await makePdf('Large')], 60 * 1024 * 1024));
  await signIn(firm.attorney, `clients/${firm.client.id}/${entity.id}`);
  await button(page, 'Upload').click();
  await pickFiles(page, button(page, 'Choose a file'), path);
  await expect(dialog(page).getByRole('alert')).toHaveText('File exceeds 50 MB');
});

test('an uploaded PDF is read page by page, and zooms', async ({ page, firm, signIn }) => {
  const pdf = await PDFDocument.load(await makePdf('First page.', 'Second page.', 'Third page.'));
  pdf.getPage(2).setWidth(900);
  const buffer = Buffer.from(await pdf.save());
  await signIn(firm.attorney, `clients/${firm.client.id}/${entity.id}`);
  await button(page, 'Upload').click();
  await pickFiles(page, button(page, 'Choose a file'), {
    name: 'Procès-verbal.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
  await choose(page, 'Category', 'Minutes');
  await button(dialog(page), 'Upload').click();
  await expect(button(page, /^Procès-verbal /)).toBeVisible();
  await expect(shown(page, /Waiting to sync|Uploading/)).toHaveCount(0);

  await button(page, /^Procès-verbal /).click();
  await button(page, 'Page 1 of 3').click();
  await field(page, 'Page, from 1 to 3').fill('3');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Third page.')).toBeInViewport();
  const cutOff = await page
    .getByRole('document', { name: 'Procès-verbal' })
    .evaluate((view) => view.scrollWidth - view.clientWidth);
  expect(cutOff, 'a wider page fits too').toBe(0);

  const width = async () => (await shown(page, 'Third page.').boundingBox())?.width;
  const before = await width();
  await button(page, 'Zoom in').click();
  await expect.poll(width).toBeGreaterThan(before * 1.2);
});

test('the viewer asks for a PDF’s password, and shows an earlier version that is an image', async ({
  page,
  firm,
  signIn,
}) => {
  const locked = await PDFDocument.load(await makePdf('For your eyes only.'));
  locked.encrypt({ userPassword: 'sesame', ownerPassword: 'owner' });
  const { id } = await firm.add.document(entity, { file: await makeImage('png'), title: 'Deed' });
  await firm.attorney.api.post(`/documents/${id}/versions`, {
    baseVersion: 1,
    file: await locked.save(),
  });
  await signIn(firm.attorney, `documents/${entity.id}/${id}`);

  await field(page, 'Document password').fill('guess');
  await button(page, 'Open').click();
  await expect(page.getByRole('alert')).toHaveText('That password does not open it');
  await field(page, 'Document password').fill('sesame');
  await button(page, 'Open').click();
  await expect(shown(page, 'For your eyes only.')).toBeVisible();

  await button(page, 'Versions').click();
  await page.getByRole('radio', { name: /^Version 1/ }).click();
  await expect(page.getByRole('img', { name: 'Deed' })).toHaveJSProperty('naturalWidth', 400);
});
