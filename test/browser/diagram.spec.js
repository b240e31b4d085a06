import { readFile } from 'node:fs/promises';
import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import PostalMime from 'postal-mime';
import sharp from 'sharp';
import { appIsKeptOffline, button, expect, field, shown, test } from '../support/browser.js';

const figure = (page) => page.getByRole('figure', { name: 'Holding diagram' });
const boxes = (page) => button(figure(page), / · Ontario/);
const box = (page, name) => button(figure(page), new RegExp(`^${name}`));
const edgeLabels = (page) => figure(page).locator('text', { hasText: '%' });
const panel = (page) => page.getByRole('region', { name: 'Details' });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });

const downloadFrom = async (page, trigger) => {
  const [download] = await Promise.all([page.waitForEvent('download'), trigger.click()]);
  return readFile(await download.path());
};

test.beforeEach(async ({ page, firm: { add, reader, client }, signIn }) => {
  const [p, s, t] = [
    await add.entity('P & Łoś <Inc.>'),
    await add.entity('S Ltd.'),
    await add.entity('T 海港控股'),
  ];
  const ann = await add.person('Ann Archer');
  const commonOfS = await add.shareClass(s);
  await add.issue(commonOfS, await add.holderFor(p), 60);
  await add.issue(commonOfS, ann, 40, { effectiveOn: '2022-05-01' });
  await add.issue(await add.shareClass(t), await add.holderFor(s), 100);

  await signIn(reader, `clients/${client.id}/${p.id}`);
  await button(page, 'Holding diagram').click();
  await expect(boxes(page)).toHaveCount(3);
});

test('acceptance 4: P, S and T are three boxes, with edges of 60% and 100%', async ({ page }) => {
  await expect(edgeLabels(page)).toHaveText(['60%', '100%']);

  await box(page, 'T').click();
  await expect(panel(page).getByRole('status')).toContainText(/60.00%.*Voting control/);
  await expect(panel(page).getByRole('listitem')).toHaveText(['Via S Ltd.60% × 100%60.00%']);

  await button(page, 'Open minute book').click();
  await expect(page.getByRole('heading', { name: 'T 海港控股' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Share capital' })).toBeVisible();
});

test('acceptance 5: Export and E-mail attach a PNG for the client’s contact', async ({ page }) => {
  await button(page, 'Export').click();
  const mail = await PostalMime.parse(await downloadFrom(page, button(page, 'E-mail')));
  const [{ filename, content }] = mail.attachments;
  expect(mail.to.map(({ address }) => address)).toEqual(['contact@client.example']);
  expect(filename).toMatch(/^P & Łoś -Inc.- holdings [\d-]+\.png$/);
  expect(await sharp(content).metadata()).toMatchObject({ format: 'png', width: 1800 });
  const { isOpaque, channels } = await sharp(content).stats();
  expect([isOpaque, channels[0].min < 64, channels[0].max]).toEqual([true, true, 255]);
  await expect(shown(page, 'Draft saved')).toBeVisible();

  await box(page, 'S').click();
  await button(page, 'Zoom in').click();
  const again = await PostalMime.parse(await downloadFrom(page, button(page, 'E-mail to client')));
  expect(Buffer.from(again.attachments[0].content).equals(Buffer.from(content))).toBe(true);
});

test('offline after a reload, the owners of a past day export as a vector PDF', async ({
  page,
  context,
}) => {
  await box(page, 'T').click();
  await button(page, 'Start diagram here').click();
  await expect(boxes(page)).toHaveCount(1);
  await radio(page, 'Owners').click();
  await expect(panel(page).getByRole('listitem')).toHaveText([
    /^P & Łoś <Inc.>Records end here.*Voting control60.00%$/,
    'Ann ArcherPerson40.00%',
  ]);
  await radio(page, '1').click();
  await button(page, 'As of today').click();
  await field(page, 'Date').fill('2021-03-01');
  await button(page, 'Apply').click();
  await expect(page).toHaveURL(/asOf=2021-03-01/);

  await appIsKeptOffline(page);
  await context.setOffline(true);
  await page.reload();
  await expect(boxes(page)).toHaveCount(2);
  await button(page, 'Export').click();
  await radio(page, 'PDF').click();
  const data = new Uint8Array(await downloadFrom(page, button(page, 'Save a copy')));

  const sheet = await (await getDocument({ data }).promise).getPage(1);
  const text = (await sheet.getTextContent()).items.map(({ str }) => str).join('');
  expect(text).toMatch(/Owners as of 1 March 2021.*1 entity holder.*drawn.*100.00% P & Łoś <Inc.>/);
  expect(text).toContain('Drawn from an offline copy');
  // The Chinese name, as the title and in its box, is all that is not drawn in vectors.
  const { fnArray } = await sheet.getOperatorList();
  expect(fnArray.filter((operator) => operator === OPS.paintImageXObject)).toHaveLength(2);
});

test('the diagram follows a drag, the wheel, a pinch and the keyboard', async ({ page }) => {
  const place = () => box(page, 'S').boundingBox();
  const fitted = await place();
  const [x, y] = [fitted.x + fitted.width / 2, fitted.y + fitted.height / 2];
  const zoom = () => expect.poll(async () => (await place()).width / fitted.width);

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 150, y, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await place()).x - fitted.x).toBeGreaterThan(100);
  await expect(panel(page)).toContainText('Tap a box');

  await page.mouse.wheel(0, -400);
  await zoom().toBeCloseTo(2);
  await button(page, 'Fit to screen').click();
  await expect.poll(place).toEqual(fitted);

  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...offsets) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset) => ({ x: x + offset, y })),
    });
  await touch('touchStart', -20, 20);
  for (let spread = 30; spread <= 300; spread += 15) await touch('touchMove', -spread, spread);
  await touch('touchEnd');
  await zoom().toBeGreaterThan(3);
  const pinched = await place();
  expect(Math.abs(pinched.y + pinched.height / 2 - y)).toBeLessThan(5);

  await expect(box(page, 'T')).not.toBeInViewport({ ratio: 0.99 });
  await box(page, 'S').press('Tab');
  await page.keyboard.press('Enter');
  await expect(figure(page).getByText('T 海港控股')).toBeInViewport({ ratio: 0.99 });
  await expect(panel(page)).toContainText('60.00%');
});
