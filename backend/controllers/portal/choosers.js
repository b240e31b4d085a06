import { listFirmClients } from '../../services/portal/clientReads.js';
import { listMembers } from '../../services/portal/memberReads.js';

// A firm has too many clients and members for a drop-down, so one is chosen from a searchable page.
// `hrefOf(record, req)` says where each choice leads.

const chooser = (table, readRows) => (page) => async (req, res) =>
  res.render('choose', {
    ...page,
    table,
    list: await readRows(req.context, req.actor, req.query),
    hrefOf: (record) => page.hrefOf(record, req),
  });

export const chooseClient = chooser('clients/table', listFirmClients);

export const chooseMember = chooser('members/table', listMembers);
