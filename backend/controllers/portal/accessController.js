import { requireMember } from '../../services/accounts/memberService.js';
import {
  listAccessOfMember,
  listAccessToClient,
  readFirmClient,
} from '../../services/portal/clientReads.js';
import { readMember } from '../../services/portal/memberReads.js';
import { setAccess } from '../../services/records/accessService.js';
import { blankAsNull, submit } from './forms.js';

// With nothing granted yet, the page opens on everything that could be.
const showsAll = (query, grantedCount) => (query.show ? query.show === 'all' : grantedCount === 0);

export const toClient = async ({ context, actor, params, query }, res) => {
  const client = await readFirmClient(context, actor, params.id);
  const all = showsAll(query, client.memberCount);
  const list = await listAccessToClient(context, actor, client.id, { ...query, all });
  res.render('clients/access', { client, list, all });
};

export const ofMember = async ({ context, actor, params, query }, res) => {
  const member = await readMember(context, actor, params.id);
  const all = showsAll(query, member.clientCount);
  const list = await listAccessOfMember(context, actor, member.id, { ...query, all });
  res.render('members/access', { member, list, all });
};

const setFrom = (showPage, pageField, rowField) =>
  submit(showPage, async (tx, { actor, params, body, originalUrl }) => {
    const access = { [pageField]: params.id, [rowField]: body.id, level: blankAsNull(body.level) };
    await setAccess(tx, actor, access);
    const { displayName } = await requireMember(tx, actor, access.userId);
    const { name } = await readFirmClient(tx, actor, access.clientId);
    const verb = access.level ? `can now ${access.level}` : 'has no access to';
    return { to: originalUrl, notice: `${displayName} ${verb} ${name}` };
  });

export const setToClient = setFrom(toClient, 'clientId', 'userId');

export const setOfMember = setFrom(ofMember, 'userId', 'clientId');
