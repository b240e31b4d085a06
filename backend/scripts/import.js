import path from 'node:path';
import { parseArgs } from 'node:util';
import { Refusal } from '../../domain/refusal.js';
import { allRows, inTransaction } from '../config/database.js';
import { closeContext } from '../context.js';
import { openContextOrExit } from '../startup.js';
import { consoleActor } from '../services/accounts/firmService.js';
import { describeCell, describeCounts, describeOutcome } from '../services/import/describe.js';
import { applyImport, previewImport } from '../services/import/importService.js';
import { readSpreadsheet } from '../services/import/spreadsheets.js';

const USAGE = `Usage:
  npm run import -- --check FILE                     print the rows as read; needs no database
  npm run import -- --client NAME FILE               preview the import, and print its code
  npm run import -- --client NAME --apply CODE FILE  import what that preview showed`;

const OPTIONS = {
  check: { type: 'boolean' },
  client: { type: 'string' },
  apply: { type: 'string' },
};

const stop = (message) => new Refusal('invalid', message);

const readArguments = () => {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const isOneCommand = values.check ? !values.client && !values.apply : values.client;
  if (positionals.length !== 1 || !isOneCommand) throw stop(USAGE);
  return { ...values, file: positionals[0] };
};

const placeOf = ({ sheet, row, column }) =>
  [sheet, row && `row ${row}`, column].filter(Boolean).join(', ');

const problemLine = (problem) => {
  const cell = describeCell(problem);
  return [placeOf(problem), cell && JSON.stringify(cell), problem.message]
    .filter(Boolean)
    .join(': ');
};

const outcomeLine = (outcome) => {
  const { name, entity, facts } = describeOutcome(outcome);
  const details = facts.map(
    ({ label, value, was }) => `${label}: ${was ? `${was} → ` : ''}${value}`,
  );
  const subject = entity ? `${name} in ${entity}` : name;
  return `${placeOf(outcome)}: ${outcome.action} ${subject} (${details.join('; ')})`;
};

const requireNoProblems = ({ problems, unread }) => {
  if (unread.length > 0) console.error(`Not read: ${unread.join(', ')}`);
  if (problems.length > 0) throw stop(problems.map(problemLine).join('\n'));
};

const findClient = async ({ db }, nameOrId) => {
  const clients = await allRows(
    db,
    `SELECT c.id, json_build_object('id', f.id, 'name', f.name, 'timeZone', f.time_zone) AS firm
     FROM clients c JOIN firms f ON f.id = c.firm_id
     WHERE lower($1) IN (lower(c.name), c.id::text)`,
    [nameOrId],
  );
  if (clients.length === 0) throw stop(`There is no client named "${nameOrId}"`);
  if (clients.length === 1) return clients[0];
  const choices = clients.map(({ id, firm }) => `  ${id} (${firm.name})`);
  throw stop(['Several clients have this name. Give one of these ids:', ...choices].join('\n'));
};

const importInto = async (context, reading, { client, apply, file }) => {
  const { id: clientId, firm } = await findClient(context, client);
  const upload = { clientId, reading, fileName: path.basename(file) };
  const actor = consoleActor(firm);
  if (apply) {
    const counts = await inTransaction(context, (tx) => applyImport(tx, actor, upload, apply));
    console.log(`Imported: ${describeCounts(counts)}.`);
    return;
  }

  const plan = await previewImport(context, actor, upload);
  requireNoProblems(plan);
  const changes = plan.outcomes.filter(({ action }) => action !== 'none');
  for (const outcome of changes) console.log(outcomeLine(outcome));
  console.log(`Preview: ${describeCounts(plan.counts)}.`);
  if (changes.length > 0) console.log(`To import, run this again with --apply ${plan.fingerprint}`);
};

try {
  const command = readArguments();
  const reading = await readSpreadsheet(command.file);
  if (command.check) {
    requireNoProblems(reading);
    const rows = reading.rows.map(({ values }) => values);
    console.log(JSON.stringify(rows, null, 2));
  } else {
    const context = await openContextOrExit();
    await importInto(context, reading, command).finally(() => closeContext(context));
  }
} catch (error) {
  const isMisuse = error.code?.startsWith('ERR_PARSE_ARGS');
  if (!(error instanceof Refusal || isMisuse || error.syscall)) throw error;
  console.error(isMisuse ? USAGE : error.message);
  process.exitCode = 1;
}
