import { randomUUID } from 'node:crypto';
import { firstRow } from '../../config/database.js';
import { inviteMember, updateMember } from '../accounts/memberService.js';
import { createUser } from '../accounts/userService.js';
import { audit } from '../auditService.js';
import { createClient, updateClient } from '../records/clientService.js';
import { handOverStep, reassignStep } from '../workflows/handoverService.js';
import { insertComment, lockStep } from '../workflows/stepRows.js';
import { createWorkflow, updateWorkflow } from '../workflows/workflowService.js';
import { readOne } from './firmReads.js';
import { checkFixedFields, recordWriter } from './recordWrites.js';
import { bindRef, lockRef, resolveRefs } from './refService.js';

// A member whom the portal has already added is recognised by their address.
const addMember = async (tx, actor, input) => {
  const sql = 'SELECT id FROM users WHERE firm_id = $1 AND email = $2';
  const { id } =
    (await firstRow(tx.db, sql, [actor.firmId, input.email])) ??
    (await (input.disabled ? createUser : inviteMember)(tx, actor, input));
  await updateMember(tx, actor, id, input);
  return { id };
};

const WRITERS = {
  users: {
    create: addMember,
    update: async (tx, actor, { id }, input) => {
      const member = await readOne(tx, actor, 'users', id);
      checkFixedFields(member, input, ['displayName', 'role', 'disabled']);
      await updateMember(tx, actor, id, input);
    },
  },
  clients: {
    create: createClient,
    update: async (tx, actor, { id }, input) =>
      updateClient(tx, actor, { id }, { ...(await readOne(tx, actor, 'clients', id)), ...input }),
  },
  workflows: {
    create: createWorkflow,
    update: (tx, actor, { id }, input) => updateWorkflow(tx, actor, id, input),
  },
  workflowSteps: {
    create: (tx, actor, input, externalRef) => handOverStep(tx, actor, { ...input, externalRef }),
    update: async (tx, actor, { id }, input) => {
      checkFixedFields(await lockStep(tx, actor, id), input, ['assigneeId', 'dueOn']);
      await reassignStep(tx, actor, id, input);
    },
  },
};

/** Creates or updates whatever has this reference, and returns it. A repeat changes nothing. */
export const putByRef = async (tx, actor, collection, ref, body) => {
  const { create, update } = WRITERS[collection] ?? recordWriter(collection);
  const linked = await lockRef(tx, actor, collection, ref);
  const input = await resolveRefs(tx, actor, body);
  if (linked) await update(tx, actor, linked, input);
  const id =
    linked?.id ?? (await bindRef(tx, actor, collection, ref, await create(tx, actor, input, ref)));
  return readOne(tx, actor, collection, id);
};

/** Gives a reference to something that was made on a tablet or in the portal. */
export const linkRef = async (tx, actor, collection, ref, id) => {
  const record = await readOne(tx, actor, collection, id);
  if ((await lockRef(tx, actor, collection, ref))?.id !== id) {
    await bindRef(tx, actor, collection, ref, record);
    const { clientId } = record;
    await audit(tx, actor, { action: 'link', collection, recordId: id, clientId, after: { ref } });
  }
  return { ...record, ref };
};

/** Adds a comment to a step's thread, unless the one with this reference is already there. */
export const putComment = async (tx, actor, stepId, { commentRef, ...comment }) => {
  const step = await lockStep(tx, actor, stepId);
  const ref = `${stepId} ${commentRef}`;
  if (await lockRef(tx, actor, 'stepComments', ref)) return;
  const { id } = await insertComment(tx, actor, step, { ...comment, id: randomUUID() });
  await bindRef(tx, actor, 'stepComments', ref, { id });
};
