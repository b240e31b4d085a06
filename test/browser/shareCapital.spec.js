import { button, choose, dialog, expect, field, shown, test } from '../support/browser.js';

const row = (page, name) => page.getByRole('row', { name });

test.beforeEach(async ({ firm: { add, attorney, client }, signIn }) => {
  const entity = await add.entity();
  const common = await add.shareClass(entity);
  await add.issue(common, await add.person('Ann Archer'), 250);
  await add.issue(common, await add.person('Bo Baker'), 750, { effectiveOn: '2022-05-01' });
  await signIn(attorney, `clients/${client.id}/${entity.id}/share-capital`);
});

const fillTransfer = async (page, shares) => {
  await button(page, 'Transfer').click();
  await choose(page, 'From', 'Ann Archer');
  await choose(page, 'To', 'Bo Baker');
  await field(page, 'Number of shares').fill(shares);
  await button(page, 'Save').click();
};

test('acceptance 2: 250 of 1,000 shares shows as 25.00%', async ({ page }) => {
  await expect(row(page, 'Ann Archer').getByRole('cell')).toHaveText([
    /Ann Archer/,
    '250',
    '25.00%',
    '25.00%',
  ]);
});

test('acceptance 3: a transfer of 300 from a holder of 250 fails', async ({ page }) => {
  await fillTransfer(page, '300');
  await expect(dialog(page).getByRole('alert')).toHaveText('Exceeds holding');
  await expect(field(page, 'Number of shares')).toHaveValue('300');
});

test('a form names all that is missing, and asks before Back or a reload loses it', async ({
  page,
}) => {
  await button(page, 'Back').click();
  await button(page, /Alder Group/).click();
  await page.getByRole('tab', { name: 'Share capital' }).click();
  await button(page, 'Transfer').click();
  await button(page, 'Save').click();
  await expect(dialog(page).getByRole('alert')).toHaveText([/gives up/, /receives/, /required/]);

  await field(page, 'Number of shares').fill('12');
  await page.goBack();
  await button(page, 'Keep editing').click();
  const asked = page.waitForEvent('dialog').then((question) => question.dismiss());
  await page.evaluate(() => location.reload());
  await asked;
  await expect(field(page, 'Number of shares')).toHaveValue('12');

  await page.goBack();
  await button(page, 'Discard').click();
  await expect(button(page, /Alder Group/)).toBeVisible();
});

test('a transfer moves the cap table, and voiding it moves it back', async ({ page }) => {
  await fillTransfer(page, '100');
  await expect(row(page, 'Ann Archer')).toContainText('15.00%');

  await button(page, /Share ledger/).click();
  await button(page.getByRole('group', { name: /^Transferred 100 shares/ }), 'Void…').click();
  await field(page, 'Reason').fill('Never signed');
  await button(page, 'Void entry').click();
  await expect(shown(page, 'Void: Never signed')).toBeVisible();
  await expect(shown(page, 'Waiting to sync')).toHaveCount(0);
  await page.reload();
  await expect(row(page, 'Ann Archer')).toContainText('25.00%');
});

test('"1,000" issues a thousand shares to a new holder', async ({ page }) => {
  await button(page, 'Issue shares').click();
  await choose(page, 'To', 'A new holder');
  await field(page, 'Holder’s name').fill('Cy Cole');
  await field(page, 'Number of shares').fill('1,000');
  await page.keyboard.press('Enter');
  await expect(row(page, 'Cy Cole')).toContainText('50.00%');
});

test('"As of" shows the holders of a past day, and no records before the first', async ({
  page,
}) => {
  const showAsOf = async (date) => {
    await button(page, /^As of/).click();
    await field(page, 'Date').fill(date);
    await button(page, 'Apply').click();
  };
  await showAsOf('March 1, 2021');
  await expect(row(page, 'Ann Archer')).toContainText('100.00%');
  await expect(row(page, 'Bo Baker')).toHaveCount(0);
  await showAsOf('2019-12-31');
  await expect(shown(page, 'no records of shares on or before 31 December 2019')).toBeVisible();
});
