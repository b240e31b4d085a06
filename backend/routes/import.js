import * as imports from '../controllers/importController.js';
import { requireAdmin, requireAdminForm, requireCsrf } from '../middleware/portalSession.js';
import { receiveFile } from '../middleware/upload.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.get('/admin/import', requireAdmin, imports.showClients);
router.get('/admin/import/templates/:kind', requireAdmin, imports.sendTemplate);
router.get('/admin/import/previews/:id', requireAdmin, imports.showPreview);
router.post('/admin/import/previews/:id', requireAdminForm, imports.confirm);
router.get('/admin/import/:id', requireAdmin, imports.showUpload);
router.post('/admin/import/:id', requireAdmin, receiveFile, requireCsrf, imports.upload);

export default router;
