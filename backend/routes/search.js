import compression from 'compression';
import { deadlines, search } from '../controllers/searchController.js';
import { searchLimiter } from '../middleware/searchLimiter.js';
import { requireSession, requireToken } from '../middleware/session.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.get('/search', requireSession, searchLimiter, search);
router.get('/deadlines', requireToken, compression(), deadlines);

export default router;
