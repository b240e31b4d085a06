import * as auth from '../controllers/authController.js';
import { requireSession } from '../middleware/session.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.post('/auth/login', auth.login);
router.post('/auth/verify', auth.verify);
router.post('/auth/request-reset', auth.requestReset);
router.post('/auth/set-password', auth.setPassword);
router.get('/auth/me', requireSession, auth.me);
router.post('/auth/logout', requireSession, auth.logout);

export default router;
