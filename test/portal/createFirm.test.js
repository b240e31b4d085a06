import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { linkIn, startMailCatcher } from '../../dev/mailCatcher.js';
import { createSurroundings } from '../support/backend.js';
import { runScript } from '../support/processes.js';

let surroundings;

before(async () => (surroundings = await createSurroundings()));
after(() => surroundings.remove());

const createFirm = (email, env) =>
  runScript(
    'backend/scripts/create-firm.js',
    ['--name=Elm LLP', '--time-zone=Europe/London', '--admin-name=Eve', `--admin-email=${email}`],
    { ...surroundings.env, PUBLIC_URL: 'https://records.elm.example', ...env },
  );

test('the administrator’s link is printed and mailed, and their address is used once', async () => {
  const { exitCode, stdout } = await createFirm('eve@elm.example');
  const [mail] = surroundings.mail.inbox;
  assert.equal(exitCode, 0);
  assert.ok(stdout.includes(linkIn(mail)));
  assert.match(mail.text, /https:\/\/records\.elm\.example\/admin/);

  const again = await createFirm('eve@elm.example');
  assert.deepEqual([again.exitCode, again.stdout], [1, '']);
  assert.match(again.stderr, /already has an account/);
});

test('the link is still printed when mail fails', async () => {
  const stopped = await startMailCatcher();
  await stopped.stop();
  const { exitCode, stdout, stderr } = await createFirm('ed@elm.example', {
    SMTP_URL: stopped.url,
  });
  assert.equal(exitCode, 0);
  assert.match(stdout, /set-password\?token=/);
  assert.match(stderr, /could not be mailed/);
});
