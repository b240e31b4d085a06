import { actorFor } from '../../../backend/services/accounts/actors.js';
import { createApiKey, revokeApiKey } from '../../../backend/services/desktop/apiKeyService.js';
import { updateMember } from '../../../backend/services/accounts/memberService.js';
import { createTestDesktop } from '../../support/desktop.js';
import { makePdf, processed } from '../../support/files.js';
import { createTestFirm } from '../../support/firm.js';
import { addAdministrator } from '../../support/portal.js';
import { openRoom, uploadVersion } from '../../support/rooms.js';

const withTwoVersions = async (backend, { attorney }, first) => {
  const document = await uploadVersion(attorney, first, 'The Secret price is $200.');
  await Promise.all([first, document].map((version) => processed(backend, version)));
  return document;
};

const portalOf = async (backend, firm) => {
  const admin = await addAdministrator(backend, firm);
  const token = admin.portal.cookies.get('muniment_portal');
  return { admin, portal: { ...admin.portal, token, actor: actorFor(admin, 'portal') } };
};

const createCallers = async (backend, { firm, desktop, room }) => {
  const withEditAccess = async (name) => {
    const member = await firm.addMember(name);
    await firm.grant(member, firm.client, 'edit');
    return member;
  };
  // A first visit is audited, and must not be taken for a write by a request that was refused.
  const joined = async (name, role) => {
    const participant = await room.admit(name, role);
    await participant.api.get(room.path);
    return participant;
  };
  const disabled = await withEditAccess('Dana Disabled');
  await firm.run(updateMember, disabled.id, { disabled: true });
  const removed = await room.admit('Remy Removed', 'editor');
  await firm.attorney.api.delete(`${room.path}/members/${removed.member.id}`);
  const revoked = await firm.run(createApiKey, { name: 'Old key' });
  await firm.run(revokeApiKey, revoked.id);
  const rivalFirm = await createTestFirm(backend);

  return {
    nobody: { token: '' },
    attorney: firm.attorney,
    colleague: await withEditAccess('Cole League'),
    reader: firm.reader,
    unassigned: await firm.addMember('Una Signed'),
    disabled,
    editor: await joined('Eddie Editor', 'editor'),
    viewer: await joined('Vi Viewer', 'viewer'),
    removed,
    ...(await portalOf(backend, firm)),
    key: { token: desktop.key },
    revokedKey: { token: revoked.key },
    rival: rivalFirm.attorney,
    rivalPortal: (await portalOf(backend, rivalFirm)).portal,
    rivalKey: { token: (await rivalFirm.run(createApiKey, { name: 'Desktop' })).key },
  };
};

/**
 * A firm with one of everything, each with "Secret" in its name, and the `callers` who might ask for
 * it. The attorney owns the room and is given every step.
 */
export const createWorld = async (backend) => {
  const firm = await createTestFirm(backend);
  const { add, client } = firm;
  const desktop = await createTestDesktop(backend, firm);
  await desktop.api.put('/clients/client', { name: 'Secret Group' });
  const entity = await desktop.api.put('/entities/entity', {
    clientRef: 'client',
    legalName: 'Secret Ltd.',
    jurisdiction: 'CA-BC',
  });
  const room = await openRoom(firm, { name: 'Project Secret' });

  const holder = await add.person('Secret Holder');
  const shareClass = await add.shareClass(entity, { name: 'Secret class' });
  await desktop.api.put('/holders/holder/link', { id: holder.id });
  await desktop.api.put('/share-classes/class/link', { id: shareClass.id });
  await add.issue(shareClass, holder, 100);
  const paper = await desktop.putDocument('paper', 'The Secret price is $100.', {
    title: 'Secret',
  });

  return {
    backend,
    firm,
    add,
    client,
    desktop,
    entity,
    holder,
    shareClass,
    room,
    file: await makePdf('The Secret terms.'),
    document: await withTwoVersions(backend, firm, paper),
    roomDocument: await withTwoVersions(backend, firm, await room.upload('Secret offer')),
    callers: await createCallers(backend, { firm, desktop, room }),
  };
};
