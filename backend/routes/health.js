import { createRouter } from './createRouter.js';

const router = createRouter();

router.get('/health', async (req, res) => {
  await req.context.db.query('SELECT 1');
  res.json({ status: 'ok' });
});

export default router;
