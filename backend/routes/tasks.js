import compression from 'compression';
import * as tasks from '../controllers/tasksController.js';
import { requireSession, requireToken } from '../middleware/session.js';
import { createRouter } from './createRouter.js';

const router = createRouter();
const assignee = [requireSession, tasks.requireAssignee];

router.get('/workflow-steps', requireToken, compression(), tasks.list);
router.get('/workflow-steps/:id', requireToken, tasks.get);
router.post('/workflow-steps/:id/open', assignee, tasks.open);
router.post('/workflow-steps/:id/comments', assignee, tasks.comment);
router.post('/workflow-steps/:id/submit', assignee, tasks.submit);

export default router;
