import * as inBook from '../controllers/documentsController.js';
import * as inRoom from '../controllers/rooms/roomDocumentsController.js';
import { findRoomOfDocument, findRoomOfUpload, refuseViewers } from '../middleware/rooms.js';
import { requireSession } from '../middleware/session.js';
import { receiveDocument } from '../middleware/upload.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

// A document is in a minute book or in a data room, and each place has a controller of its own.
const byPlace = (action) => (req, res) => (req.seat ? inRoom : inBook)[action](req, res);
const onlyInRoom = (req, _res, next) => next(req.seat ? undefined : 'route');
const locate = [requireSession, findRoomOfDocument];
const receive = [requireSession, receiveDocument, findRoomOfUpload];

router.post('/documents', receive, refuseViewers, byPlace('create'));
router.post(
  '/documents/:id/versions',
  locate,
  refuseViewers,
  receiveDocument,
  byPlace('addVersion'),
);
router.get('/documents/:id/file', locate, byPlace('original'));
router.get('/documents/:id/preview', locate, byPlace('preview'));

// For a minute book's document, these fall through to the routers mounted after this one.
router.get('/documents/:id', locate, onlyInRoom, inRoom.get);
router.get('/documents/:id/comparison', locate, onlyInRoom, inRoom.compare);

export default router;
