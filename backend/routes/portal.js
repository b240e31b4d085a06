import * as access from '../controllers/portal/accessController.js';
import * as clients from '../controllers/portal/clientsController.js';
import * as members from '../controllers/portal/membersController.js';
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

router.get('/admin/members', requireAdmin, members.list);
router.get('/admin/members/new', requireAdmin, members.invitationForm);
router.post('/admin/members/new', requireAdminForm, members.invite);
router.get('/admin/members/:id', requireAdmin, members.show);
router.post('/admin/members/:id', requireAdminForm, members.update);
router.post('/admin/members/:id/invitation', requireAdminForm, members.inviteAgain);
router.post('/admin/members/:id/end-sessions', requireAdminForm, members.endSessions);
router.post('/admin/members/:id/disable', requireAdminForm, members.disable);
router.post('/admin/members/:id/enable', requireAdminForm, members.enable);
router.get('/admin/members/:id/clients', requireAdmin, access.ofMember);
router.post('/admin/members/:id/clients', requireAdminForm, access.setOfMember);

router.get('/admin/clients', requireAdmin, clients.list);
router.get('/admin/clients/new', requireAdmin, clients.newForm);
router.post('/admin/clients/new', requireAdminForm, clients.create);
router.get('/admin/clients/:id', requireAdmin, access.toClient);
router.post('/admin/clients/:id', requireAdminForm, access.setToClient);
router.get('/admin/clients/:id/details', requireAdmin, clients.details);
router.post('/admin/clients/:id/details', requireAdminForm, clients.update);

export default router;
