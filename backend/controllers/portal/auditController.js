import { stringify } from 'csv-stringify';
import { DateTime } from 'luxon';
import { todayIn } from '../../../domain/dates.js';
import * as auditTrail from '../../services/portal/auditTrail.js';
import { AUDITED_ACTIONS, AUDITED_COLLECTIONS } from '../../services/portal/auditWording.js';
import { labelOf } from '../../services/portal/wording.js';
import { sendStream } from '../replies.js';
import { chooseClient, chooseMember } from './choosers.js';
import { orShowAgain } from './forms.js';

const CHOICES = { kinds: AUDITED_COLLECTIONS, deeds: AUDITED_ACTIONS };

const changeLine = ({ label, from, to }) => `${label}: ${from ? `${from} → ` : ''}${to}`;

const CSV_COLUMNS = {
  Time: ({ at }, zone) => DateTime.fromJSDate(at, { zone }).toFormat('yyyy-LL-dd HH:mm:ssZZ'),
  Who: (event) => event.actorName,
  'E-mail': (event) => event.actorEmail,
  Through: (event) => labelOf(event.source),
  Action: (event) => event.deed,
  Kind: (event) => event.kind,
  Record: (event) => event.name,
  'Entity or room': (event) => event.within,
  Client: (event) => event.clientName,
  Details: (event) => event.changes.map(changeLine).join('\n'),
  'Record id': (event) => event.recordId,
};

const filtersAlone = (req, res) => res.render('audit/list', { ...CHOICES, typed: req.query });

export const list = orShowAgain(filtersAlone, async ({ context, actor, query }, res) => {
  const { filters, member, client } = await auditTrail.readFilters(context, actor, query);
  const events = await auditTrail.listEvents(context, actor, filters, query);
  res.render('audit/list', { ...CHOICES, typed: filters, member, client, list: events });
});

export const exportCsv = async ({ context, actor, query }, res) => {
  const { filters } = await auditTrail.readFilters(context, actor, query);
  await auditTrail.auditExport(context, actor, filters);

  async function* rows() {
    for await (const event of auditTrail.streamEvents(context, actor, filters)) {
      yield Object.values(CSV_COLUMNS).map((cellOf) => cellOf(event, actor.timeZone));
    }
  }
  const columns = Object.keys(CSV_COLUMNS);
  await sendStream(
    res,
    `Audit trail ${todayIn(actor.timeZone)}.csv`,
    rows,
    stringify({ columns, header: true, bom: true, escape_formulas: true, quoted: true }),
  );
};

const filterChooser = (filter, title) => ({
  title,
  back: { href: '/admin/audit', label: 'the audit trail' },
  hrefOf: ({ id }, { query: { q, page, ...filters } }) =>
    `/admin/audit?${new URLSearchParams({ ...filters, [filter]: id })}`,
});

export const pickMember = chooseMember(filterChooser('userId', 'Whose activity?'));

export const pickClient = chooseClient(filterChooser('clientId', 'Which client’s activity?'));
