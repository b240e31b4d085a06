import { randomUUID } from 'node:crypto';
import { codeIn, linkIn } from '../../dev/mailCatcher.js';
import { ENTITIES, grid, HOLDINGS, workbook } from '../import/sheets.js';
import { createSurroundings } from '../support/backend.js';
import {
  test as base,
  button,
  dialog,
  enterCredentials,
  expect,
  field,
  pickFiles,
  shown,
} from '../support/browser.js';
import { makePdf } from '../support/files.js';
import { runScript, startServerProcess } from '../support/processes.js';

const ADMIN = { email: 'eve@elm.example', password: randomUUID() };
const ATTORNEY = { email: 'ada@elm.example', password: randomUUID() };

const GROUP = workbook({
  Entities: grid(ENTITIES, 'Parent Ltd.,Ontario', 'Sub Inc.,Delaware', 'Third Ltd.,Jersey'),
  Shares: grid(
    HOLDINGS,
    'Sub Inc.,Common,Yes,Parent Ltd.,600,1 June 2020',
    'Sub Inc.,Common,Yes,Pat Doe,400,1 June 2020',
    'Third Ltd.,Common,Yes,Sub Inc.,100,1 June 2020',
  ),
});

const test = base.extend({
  surroundings: async ({ browserName: _unused }, provide) => {
    const surroundings = await createSurroundings();
    await provide(surroundings);
    await surroundings.remove();
  },
  server: async ({ surroundings }, provide) => {
    const server = await startServerProcess(surroundings.env);
    await provide(server);
    await server.stop('SIGKILL');
  },
});

const follow = async (page, name) => {
  await page.getByRole('link', { name, exact: true }).last().click();
  await page.waitForLoadState();
};

const notice = (page) => page.getByRole('status');

const acceptInvitation = async (page, mail, { email, password }) => {
  await page.goto(linkIn(mail.inbox.find(({ to }) => to === email)));
  await field(page, 'New password').fill(password);
  await field(page, 'Repeat password').fill(password);
  await button(page, 'Set password').click();
  await expect(shown(page, 'Your password is set')).toBeVisible();
};

test('a firm goes from an empty database to an approved document', async ({
  page: app,
  context,
  server,
  surroundings: { mail },
}) => {
  test.slow();
  const portal = await context.newPage();

  await test.step('the firm is created, and its administrator signs in', async () => {
    const { stderr, exitCode } = await runScript(
      'backend/scripts/create-firm.js',
      [
        '--name=Elm LLP',
        '--time-zone=Europe/London',
        '--admin-name=Eve Admin',
        `--admin-email=${ADMIN.email}`,
      ],
      server.env,
    );
    expect(exitCode, stderr).toBe(0);
    await acceptInvitation(portal, mail, ADMIN);

    await portal.goto(`${server.url}/admin`);
    await field(portal, 'E-mail').fill(ADMIN.email);
    await field(portal, 'Password').fill(ADMIN.password);
    await button(portal, 'Sign in').click();
    await field(portal, 'One-time code').waitFor();
    await field(portal, 'One-time code').fill(codeIn(mail.inbox[0]));
    await button(portal, 'Verify').click();
    await expect(shown(portal, '0 of 4 done')).toBeVisible();
  });

  await test.step('the overview leads through an attorney, a client, its group and access', async () => {
    await follow(portal, 'Invite');
    await field(portal, 'Name').fill('Ada Attorney');
    await field(portal, 'E-mail').fill(ATTORNEY.email);
    await button(portal, 'Send invitation').click();
    await expect(notice(portal)).toContainText(ATTORNEY.email);

    await follow(portal, 'Overview');
    await follow(portal, 'Add client');
    await field(portal, 'Client name').fill('Alder Group');
    await button(portal, 'Add client').click();

    await follow(portal, 'Import records');
    const file = { name: 'Group.xlsx', mimeType: 'application/zip', buffer: Buffer.from(GROUP) };
    await field(portal, 'File').setInputFiles(file);
    await button(portal, 'Preview').click();
    await button(portal, 'Import 6 rows').click();
    await expect(notice(portal)).toContainText('Imported');

    await follow(portal, 'Overview');
    await follow(portal, 'Choose client');
    await follow(portal, 'Alder Group');
    await button(field(portal, 'Access: Ada Attorney'), 'Edit').click();
    await expect(notice(portal)).toHaveText('Ada Attorney can now edit Alder Group');
    await follow(portal, 'Overview');
    await expect(portal.getByRole('heading', { level: 2 })).toHaveText(['Latest activity']);
  });

  await test.step('the attorney sees the diagram and uploads a document', async () => {
    await acceptInvitation(app, mail, ATTORNEY);
    await enterCredentials(app, mail, ATTORNEY);
    await button(app, /Alder Group/).click();
    await button(app, /^Parent Ltd\./).click();
    await button(app, 'Holding diagram').click();
    const diagram = app.getByRole('figure', { name: 'Holding diagram' });
    for (const label of ['Parent Ltd.', '60%', 'Sub Inc.', '100%', 'Third Ltd.']) {
      await expect(diagram.locator('svg').getByText(label, { exact: true })).toBeVisible();
    }

    await app.goBack();
    await button(app, /^Upload/)
      .first()
      .click();
    await pickFiles(app, button(dialog(app), /Choose a file/), {
      name: 'Lease.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from(await makePdf('The rent is $100.')),
    });
    const stored = app.waitForResponse(`${server.url}/documents`);
    await button(dialog(app), 'Upload').click();
    expect((await stored).ok()).toBe(true);
  });

  await test.step('the administrator starts a review', async () => {
    for (const link of ['Reviews', 'Start a review', 'Alder Group', 'Lease']) {
      await follow(portal, link);
    }
    await field(portal, 'Attorney').selectOption(`Ada Attorney (${ATTORNEY.email})`);
    await button(portal, 'Send to tablet').click();
    await expect(notice(portal)).toHaveText('The review is with Ada Attorney');
  });

  await test.step('the attorney approves, and the administrator acknowledges it', async () => {
    await app.getByRole('tab', { name: 'Tasks' }).click();
    await button(app, /Lease.*Pending/).click();
    await app.getByRole('radio', { name: 'Approve' }).click();
    const decided = app.waitForResponse(/\/submit$/);
    await button(app, 'Submit decision').click();
    await decided;

    await portal.reload();
    await button(portal, 'Acknowledge decision').click();
    await expect(portal.locator('.badge')).toHaveText(['Approved', 'Returned']);
  });
});
