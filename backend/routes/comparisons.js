import * as comparisons from '../controllers/comparisonsController.js';
import { requireSession } from '../middleware/session.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.get('/documents/:id/comparison', requireSession, comparisons.compare);

export default router;
