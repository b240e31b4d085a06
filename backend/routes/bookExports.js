import * as books from '../controllers/bookExportsController.js';
import { requireSession } from '../middleware/session.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.post('/minute-book-exports', requireSession, books.create);
router.get('/minute-book-exports/:id', requireSession, books.get);
router.get('/minute-book-exports/:id/file', requireSession, books.file);
router.delete('/minute-book-exports/:id', requireSession, books.remove);

export default router;
