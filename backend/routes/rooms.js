import compression from 'compression';
import * as activity from '../controllers/rooms/activityController.js';
import * as participants from '../controllers/rooms/participantsController.js';
import * as documents from '../controllers/rooms/roomDocumentsController.js';
import * as rooms from '../controllers/rooms/roomsController.js';
import {
  requireClientEdit,
  requireEditor,
  requireOwner,
  requirePastSeat,
  requireSeat,
} from '../middleware/rooms.js';
import { searchLimiter } from '../middleware/searchLimiter.js';
import { requireSession } from '../middleware/session.js';
import { createRouter } from './createRouter.js';

// A room's files are uploaded and read at /documents: see documents.js.
const router = createRouter('documentId', 'memberId');

router.get('/rooms', requireSession, rooms.list);
router.post('/rooms', requireSession, requireClientEdit, rooms.create);
router.get('/rooms/:id', requireSeat, rooms.get);
router.patch('/rooms/:id', requireOwner, rooms.update);
router.get('/rooms/:id/contents', requireSeat, compression(), rooms.contents);

router.get('/rooms/:id/members', requireSeat, participants.list);
router.post('/rooms/:id/invites', requireOwner, requireClientEdit, participants.create);
router.patch('/rooms/:id/members/:memberId', requireOwner, participants.update);
router.delete('/rooms/:id/members/:memberId', requireOwner, participants.remove);

router.get('/rooms/:id/documents', requireSeat, documents.list);
router.get('/rooms/:id/search', requireSeat, searchLimiter, documents.search);
router.post('/rooms/:id/documents', requireEditor, requireClientEdit, documents.add);
router.patch('/rooms/:id/folders', requireOwner, documents.updateFolder);
router.patch('/rooms/:id/documents/:documentId', requireOwner, documents.update);
router.delete('/rooms/:id/documents/:documentId', requireOwner, documents.remove);
router.post('/rooms/:id/documents/:documentId/share', requireOwner, documents.share);
router.post(
  '/rooms/:id/documents/:documentId/refresh',
  requireOwner,
  requireClientEdit,
  documents.refresh,
);

router.get('/rooms/:id/activity', requireSeat, compression(), activity.summary);
router.get('/rooms/:id/events', requireSeat, activity.events);
router.post('/rooms/:id/events', requirePastSeat, activity.report);
router.get('/rooms/:id/events.csv', requireSeat, activity.csv);
router.get('/rooms/:id/closing-record', requireOwner, activity.closingRecord);

export default router;
