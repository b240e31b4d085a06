import * as documents from '../controllers/documentsController.js';
import { requireSession } from '../middleware/session.js';
import { receiveDocument } from '../middleware/upload.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.post('/documents', requireSession, receiveDocument, documents.create);
router.post('/documents/:id/versions', requireSession, receiveDocument, documents.addVersion);
router.get('/documents/:id/file', requireSession, documents.original);
router.get('/documents/:id/preview', requireSession, documents.preview);

export default router;
