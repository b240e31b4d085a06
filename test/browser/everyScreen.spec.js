import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { axeFaults, button, dialog, expect, shown, tab, test } from '../support/browser.js';
import { createTestDesktop } from '../support/desktop.js';
import { processed } from '../support/files.js';
import { openRoom, uploadVersion } from '../support/rooms.js';

const SOURCE = path.join(import.meta.dirname, '../../src');
const ROUTES = readdirSync(`${SOURCE}/navigation`)
  .filter((file) => file.endsWith('Section.js'))
  .flatMap((file) =>
    readFileSync(`${SOURCE}/navigation/${file}`, 'utf8').match(/(?<=path: ')[^']+/g),
  );
const SUBJECTS = readdirSync(`${SOURCE}/locales/en`).map((file) => path.parse(file).name);

// i18next shows a missing key as the key itself.
const NOT_WORDS = new RegExp(`\\b(${SUBJECTS.join('|')})\\.\\w+|\\{\\{|\\b(undefined|null|NaN)\\b`);

/** One word of 120 letters. */
const long = (start) => start.padEnd(120, 'gesellschaft');

const furnish = async (backend, firm) => {
  const { add, attorney } = firm;
  await firm.addClient(long('Client'));
  const parent = await add.entity(long('Parent'));
  const child = await add.entity(long('Child'));
  const shares = await add.shareClass(parent, { name: long('Class') });
  await add.issue(shares, await add.person(long('Holder')), Number.MAX_SAFE_INTEGER);
  await add.issue(await add.shareClass(child), await add.holderFor(parent), 100);
  await add.officer(parent, { personName: long('Officer') });
  await add.filing(parent, { formCode: long('Form'), authority: long('Registry') });
  const lease = await add.document(parent, { title: long('Lease') });
  await processed(backend, await uploadVersion(attorney, lease, 'The parent disagrees.'));
  await (await createTestDesktop(backend, firm)).handOver({ title: long('Draft') });
  const room = await openRoom(firm, { name: long('Room') });
  await room.admit(long('Guest'), 'viewer', 'Bidder A');
  await room.upload(long('Teaser'));
};

/** Runs in the page: the texts that stick out sideways of something that holds them. */
const strayTexts = () =>
  [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden=true]'))
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      for (let holder = text.parentElement; holder; holder = holder.parentElement) {
        const box = holder.getBoundingClientRect();
        if (box.width > 0 && (left < box.left - 1 || right > box.right + 1)) return true;
      }
      return false;
    })
    .map((text) => text.textContent);

test('every screen and main modal is accessible, in words, and holds long names', async ({
  backend,
  firm,
  page,
  signIn,
}) => {
  test.slow();
  const visited = [];

  const inspect = async (sign) => {
    const where = `at “${sign}”`;
    await shown(page, sign).last().waitFor();
    for (const width of [390, 1194]) {
      await page.setViewportSize({ width, height: 834 });
      await expect.poll(() => page.evaluate(strayTexts), `${where}, ${width} wide`).toEqual([]);
    }
    expect.soft(await page.locator('body').ariaSnapshot(), where).not.toMatch(NOT_WORDS);
    expect.soft(await axeFaults(page, ['serious', 'critical']), where).toEqual([]);
    visited.push(page.url());
  };
  const visit = async (control, sign) => {
    await control.first().click();
    await inspect(sign);
  };
  const close = () => button(dialog(page), 'Close').click();
  const peek = (name, sign) => visit(button(page, name), sign).then(close);

  await furnish(backend, firm);
  await page.goto(`${backend.url}/app/set-password?token=unused`);
  await visit(button(page, 'Set password'), 'Choose your password');
  await button(page, 'Ask for a new link').click();
  await visit(button(page, 'Back to sign-in'), 'Forgot your password?');

  await signIn(firm.attorney);
  await inspect(long('Client'));
  await visit(button(page, /^Deadlines/), 'days overdue');
  await button(page, 'Back').click();
  await page.getByRole('searchbox').fill('parent');
  await inspect('Inside documents');

  await visit(button(page, /^Parent/), long('Lease'));
  await peek('New entity', 'Fiscal year end');
  await peek('Upload', 'Choose a file');
  await visit(button(page, /^Actions for Parent/), 'Delete entity');
  await peek('Minute book as one PDF', 'Registers as of');
  await visit(button(page, /^Lease/), 'The parent disagrees.');
  await visit(button(page, 'Compare'), 'Change 1 of 1');
  await button(page, 'Back').click();
  await visit(tab(page, 'Datasheet'), long('Officer'));
  await peek('As of today', 'Show the records as of');
  await visit(tab(page, 'Filings'), long('Form'));
  await visit(tab(page, 'Share capital'), long('Holder'));
  await visit(button(page, 'Transfer'), 'Number of shares');
  await peek(/^To:/, 'A new holder…');
  await close();

  await button(page, 'Holding diagram').click();
  await visit(button(page, /^Child/), 'How it adds up');
  await peek('Export', 'E-mail goes to');

  await visit(tab(page, 'Tasks'), long('Draft'));
  await visit(button(page, /^Draft/), 'The price is $100.');

  await visit(tab(page, 'Data rooms'), long('Room'));
  await visit(button(page, /^Room/), long('Teaser'));
  await button(page, 'Add documents').click();
  await visit(button(page, 'From a minute book'), 'Done');
  await close();
  await close();
  await visit(button(page, /^1.1 Teaser/), 'Page 1 of 1');
  await button(page, 'Back').click();
  await visit(tab(page, 'Participants'), long('Guest'));
  await peek('Invite', 'Send invitation');
  await visit(tab(page, 'Activity'), 'Who has read what');

  await visit(tab(page, 'Settings'), 'Cache size');
  await peek('Sign out', 'will be wiped');

  const missed = await page.evaluate(
    ([routes, urls]) =>
      routes.filter((route) => {
        const pattern = new URLPattern({ pathname: `/app/${route}` });
        return !urls.some((url) => pattern.test(url));
      }),
    [ROUTES, visited],
  );
  expect(missed).toEqual([]);
});
