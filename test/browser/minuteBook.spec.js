import { addDays, todayIn } from '../../domain/dates.js';
import { button, choose, dialog, expect, field, shown, tab, test } from '../support/browser.js';

test('acceptance 10: a filing due yesterday shows in red as overdue', async ({
  page,
  firm,
  signIn,
}) => {
  const entity = await firm.add.entity();
  await firm.add.filing(entity, { dueOn: addDays(todayIn(firm.timeZone), -1) });
  await signIn(firm.attorney, `clients/${firm.client.id}/${entity.id}/filings`);

  await expect(button(page, /^Form 22/)).toContainText('Overdue');
  await expect(shown(page, 'Form 22')).toHaveCSS('color', 'rgb(185, 28, 28)');
  await expect(button(page, /^Alder Ltd/)).toContainText('1 overdue');
});

test('an entity is created, filtered, given a datasheet and deleted', async ({
  page,
  firm,
  signIn,
}) => {
  await firm.add.entity();
  await signIn(firm.attorney);
  await button(page, /Alder Group/).click();
  await button(page, 'New entity').click();
  await button(page, 'Save').click();
  await expect(dialog(page).getByRole('alert')).toHaveText([
    'This is required',
    'This is required',
  ]);

  await field(page, 'Legal name').fill('Île & <Co> Ltd.');
  await button(page, /^Jurisdiction:/).click();
  await field(page, 'Search').fill('cayman');
  await page.keyboard.press('Enter');
  await field(page, 'Incorporation date').fill('1 June 2020');
  await field(page, 'Fiscal year end').fill('March 31');
  await button(page, 'Save').click();

  await tab(page, 'Datasheet').click();
  await choose(page, 'Filter by jurisdiction', 'Cayman Islands');
  await expect(button(page, /^Alder Ltd/)).toHaveCount(0);
  await expect(page.getByRole('group', { name: 'Current particulars' })).toContainText(
    /1 June 2020.*31 March/,
  );
  const stored = async () =>
    (await firm.attorney.api.get(`/entities?clientId=${firm.client.id}`)).items[1];
  await expect
    .poll(stored)
    .toMatchObject({ jurisdiction: 'KY', incorporatedOn: '2020-06-01', fiscalYearEnd: '03-31' });

  await button(page, 'Back').click();
  await button(page, /Alder Group/).click();
  await expect(button(page, /^Île/), 'the book last opened').toHaveAttribute(
    'aria-current',
    'true',
  );
  await button(page, 'Actions for Île & <Co> Ltd.').click();
  await button(page, 'Delete entity').click();
  await button(page, 'Delete').click();
  await expect(button(page, /^Alder Ltd/)).toHaveAttribute('aria-current', 'true');
  await expect.poll(stored).toBeUndefined();
});

test.describe('in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('a director who left in June is serving as of March', async ({ page, firm, signIn }) => {
    const entity = await firm.add.entity();
    await firm.add.officer(entity, { personName: 'June Leaver', endOn: '2024-06-01' });
    await signIn(firm.attorney, `clients/${firm.client.id}/${entity.id}/datasheet`);
    await expect(page.getByRole('group', { name: 'Former' })).toContainText(
      '1 Jan 2020 to 1 Jun 2024',
    );

    await button(page, 'As of today').click();
    await field(page, 'Date').fill('15 March 2024');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('group', { name: 'Directors and officers' })).toContainText(
      'June Leaver',
    );
  });
});

test('a form keeps its typing when the tablet turns, and asks before losing it', async ({
  page,
  firm,
  signIn,
}) => {
  const entity = await firm.add.entity();
  await signIn(firm.attorney, `clients/${firm.client.id}/${entity.id}/datasheet`);
  await button(page, 'Edit').click();
  await field(page, 'Registered office').fill('1 Bay Street');
  await page.setViewportSize({ width: 834, height: 1194 });
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Registered office')).toHaveValue('1 Bay Street');
});

test('read access shows every section and no edit action, at addresses that survive Back', async ({
  page,
  firm,
  signIn,
}) => {
  const entity = await firm.add.entity();
  await Promise.all([
    firm.add.officer(entity),
    firm.add.shareClass(entity),
    firm.add.filing(entity),
  ]);
  await page.setViewportSize({ width: 390, height: 844 });
  await signIn(firm.reader);
  await button(page, /Alder Group/).click();
  await button(page, /^Alder Ltd/).click();

  for (const [name, content] of [
    ['Documents', 'No documents yet'],
    ['Datasheet', 'Dee Rector'],
    ['Share capital', 'Common'],
    ['Filings', 'Form 22'],
  ]) {
    await tab(page, name).click();
    await expect(shown(page, content)).toBeVisible();
    await expect(
      button(page, /^(New|Add|Edit|Upload|Issue|Transfer|Actions for (?!Alder))/),
    ).toHaveCount(0);
  }
  await page.reload();
  await expect(shown(page, 'Form 22')).toBeVisible();
  await page.goBack();
  await expect(field(page, 'Search entities')).toBeVisible();
});
