import * as signIn from '../controllers/portal/signInController.js';
import { requireAdmin, requireAdminForm, requireCsrf } from '../middleware/portalSession.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.get('/admin/sign-in', signIn.passwordForm);
router.post('/admin/sign-in', requireCsrf, signIn.checkPassword);
router.post('/admin/sign-in/code', requireCsrf, signIn.checkCode);
router.get('/admin/sign-in/reset', signIn.resetForm);
router.post('/admin/sign-in/reset', requireCsrf, signIn.requestReset);
router.post('/admin/sign-out', requireAdminForm, signIn.signOut);

router.get('/admin', requireAdmin, (_req, res) => res.render('overview'));

export default router;
