import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import PostalMime from 'postal-mime';
import { structureOf } from '../../dev/structures.js';
import { mailDraft } from '../../src/adapters/browser/exports/mailDraft.js';
import { emailDiagram } from '../../src/services/diagramExports.js';
import { diagramOf, paperOf } from './diagrams.js';

const paper = paperOf(diagramOf(structureOf([['P', 'S', 1]]), 'P'), { fileName: 'Nord A/S' });

const tablet = ({ hasMailAccount }) => {
  const disk = new Set();
  const opened = [];
  const write = async (_drawing, path) => disk.add(path);
  const open = (target, { name, path }) => opened.push([target, name, disk.has(path)]);
  const adapters = {
    newId: () => 'id',
    images: { writePng: write },
    print: { writePdf: write },
    files: { remove: async (path) => disk.delete(path) },
    sharing: { share: async (file) => open('share sheet', file) },
    mail: {
      isAvailable: async () => hasMailAccount,
      compose: async ({ to, attachment }) => open(to, attachment),
    },
  };
  return { adapters, disk, opened };
};

test('the composer gets the contact and the chosen file, which is then removed', async () => {
  const device = tablet({ hasMailAccount: true });
  await emailDiagram(device, paper, 'pdf', { to: 'contact@client.example' });
  assert.deepEqual(device.opened, [['contact@client.example', 'Nord A-S.pdf', true]]);
  assert.equal(device.disk.size, 0);
});

test('with no mail account, the share sheet gets the file', async () => {
  const device = tablet({ hasMailAccount: false });
  await emailDiagram(device, paper, 'png', { to: 'contact@client.example' });
  assert.deepEqual(device.opened, [['share sheet', 'Nord A-S.png', true]]);
});

test('a draft reads back whole, and a name cannot add a header to it', async () => {
  const subject = `${'海港控股𠮷'.repeat(30)}\r\nBcc: rival@other.example`;
  const name = "Société d’Été (No. 1) l'un; 100%.png";
  const bytes = randomBytes(5000);
  const attachment = { name, mimeType: 'image/png', bytes };
  const draft = mailDraft({ to: null, subject, body: 'Voilà.', attachment });

  const mail = await PostalMime.parse(draft);
  assert.deepEqual([mail.to, mail.bcc], [undefined, undefined]);
  assert.equal(mail.subject, subject.replace('\r\n', ' '));
  assert.equal(mail.text, 'Voilà.');
  assert.equal(mail.attachments[0].filename, name);
  assert.deepEqual(Buffer.from(mail.attachments[0].content), bytes);
  assert.ok(draft.split('\r\n').every((line) => /^[ -~]{0,998}$/.test(line)));
});
