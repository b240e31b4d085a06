import { createApiKey, listApiKeys, revokeApiKey } from '../../services/desktop/apiKeyService.js';
import { oncePerForm, orShowAgain, submit } from './forms.js';

export const list = async ({ context, actor }, res) =>
  res.render('keys/list', { list: { items: await listApiKeys(context, actor) } });

// The secret is in this one reply only: a reload makes no second key, and cannot show the first.
export const create = orShowAgain(list, async (req, res) => {
  let created;
  await oncePerForm(req, async (tx) => {
    created = await createApiKey(tx, req.actor, req.body);
  });
  Object.assign(res.locals, { created, isRepeat: !created });
  await list(req, res);
});

export const revoke = submit(list, async (tx, { actor, params }) => {
  await revokeApiKey(tx, actor, params.id);
  return { to: '/admin/keys', notice: 'The key is revoked' };
});
