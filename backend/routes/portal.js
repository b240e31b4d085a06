import * as access from '../controllers/portal/accessController.js';
import * as audit from '../controllers/portal/auditController.js';
import * as clients from '../controllers/portal/clientsController.js';
import * as deleted from '../controllers/portal/deletedController.js';
import * as firm from '../controllers/portal/firmController.js';
import * as keys from '../controllers/portal/keysController.js';
import * as members from '../controllers/portal/membersController.js';
import * as reviews from '../controllers/portal/reviewsController.js';
import * as rooms from '../controllers/portal/roomHandoverController.js';
import * as signIn from '../controllers/portal/signInController.js';
import * as workflows from '../controllers/portal/workflowsController.js';
import { requireAdmin, requireAdminForm, requireCsrf } from '../middleware/portalSession.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.get('/admin/sign-in', signIn.passwordForm);
router.post('/admin/sign-in', requireCsrf, signIn.checkPassword);
router.post('/admin/sign-in/code', requireCsrf, signIn.checkCode);
router.get('/admin/sign-in/reset', signIn.resetForm);
router.post('/admin/sign-in/reset', requireCsrf, signIn.requestReset);
router.post('/admin/sign-out', requireAdminForm, signIn.signOut);

router.get('/admin', requireAdmin, firm.overview);
router.get('/admin/settings', requireAdmin, firm.settings);
router.post('/admin/settings', requireAdminForm, firm.saveSettings);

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
router.get('/admin/members/:id/rooms', requireAdmin, rooms.show);
router.post('/admin/members/:id/rooms', requireAdminForm, rooms.pass);

router.get('/admin/clients', requireAdmin, clients.list);
router.get('/admin/clients/new', requireAdmin, clients.newForm);
router.post('/admin/clients/new', requireAdminForm, clients.create);
router.get('/admin/clients/:id', requireAdmin, access.toClient);
router.post('/admin/clients/:id', requireAdminForm, access.setToClient);
router.get('/admin/clients/:id/details', requireAdmin, clients.details);
router.post('/admin/clients/:id/details', requireAdminForm, clients.update);

router.get('/admin/reviews', requireAdmin, reviews.list);
router.get('/admin/reviews/new', requireAdmin, reviews.pickClient);
router.get('/admin/reviews/new/clients/:id', requireAdmin, reviews.pickDocument);
router.get('/admin/reviews/new/documents/:id', requireAdmin, reviews.startForm);
router.post('/admin/reviews/new/documents/:id', requireAdminForm, reviews.start);
router.get('/admin/reviews/:id', requireAdmin, reviews.show);
router.post('/admin/reviews/:id', requireAdminForm, reviews.reassign);
router.post('/admin/reviews/:id/withdraw', requireAdminForm, reviews.withdraw);
router.post('/admin/reviews/:id/acknowledge', requireAdminForm, reviews.acknowledge);

router.get('/admin/workflows', requireAdmin, workflows.list);
router.post('/admin/workflows', requireAdminForm, workflows.create);
router.post('/admin/workflows/:id', requireAdminForm, workflows.setPlace);

router.get('/admin/deleted', requireAdmin, deleted.list);
router.post('/admin/deleted', requireAdminForm, deleted.restore);

router.get('/admin/audit', requireAdmin, audit.list);
router.get('/admin/audit/members', requireAdmin, audit.pickMember);
router.get('/admin/audit/clients', requireAdmin, audit.pickClient);
router.post('/admin/audit/export', requireAdminForm, audit.exportCsv);

router.get('/admin/keys', requireAdmin, keys.list);
router.post('/admin/keys', requireAdminForm, keys.create);
router.post('/admin/keys/:id/revoke', requireAdminForm, keys.revoke);

export default router;
