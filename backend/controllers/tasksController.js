import * as tasks from '../services/workflows/taskService.js';
import { sendJsonText, sendSnapshot, write } from './replies.js';

export const list = async ({ context, credentials }, res) =>
  sendSnapshot(res, await tasks.listTasks(context, credentials));

export const get = async ({ context, credentials, params }, res) =>
  sendJsonText(res, (await tasks.readTask(context, credentials, [params.id])).body);

/** Comes before a write, so that its stored reply is not replayed to someone who has lost the step. */
export const requireAssignee = async ({ context, actor, params }, _res, next) => {
  await tasks.requireTask(context, actor, params.id);
  next();
};

export const open = write((tx, { actor, params }) => tasks.openTask(tx, actor, params.id));

export const comment = write(
  (tx, { actor, params, body }) => tasks.commentOnTask(tx, actor, params.id, body),
  201,
);

export const submit = write((tx, { actor, params, body }) =>
  tasks.submitDecision(tx, actor, params.id, body),
);
