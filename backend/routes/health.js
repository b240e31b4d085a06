import { access, constants } from 'node:fs/promises';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.get('/health', async ({ context: { db, files } }, res) => {
  await db.query('SELECT 1');
  await access(files.incomingDir, constants.W_OK);
  res.json({ status: 'ok' });
});

export default router;
