import compression from 'compression';
import { COLLECTIONS } from '../../domain/records/collections.js';
import * as clients from '../controllers/clientsController.js';
import * as ledger from '../controllers/ledgerController.js';
import { recordsController } from '../controllers/recordsController.js';
import { requireSession, requireToken } from '../middleware/session.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

const HAS_OWN_CREATE = ['shareTransactions', 'documents'];

for (const [collection, { path, editable }] of Object.entries(COLLECTIONS)) {
  const records = recordsController(collection);
  router.get(path, requireToken, records.list);
  router.get(`${path}/:id`, requireToken, records.get);
  if (!HAS_OWN_CREATE.includes(collection)) router.post(path, requireSession, records.create);
  if (editable) {
    router.patch(`${path}/:id`, requireSession, records.update);
    router.delete(`${path}/:id`, requireSession, records.remove);
  }
}

router.get('/clients', requireToken, compression(), clients.list);
router.get('/clients/:id', requireToken, clients.get);
router.get('/clients/:id/structure', requireToken, compression(), clients.structure);
router.get('/entities/:id/minute-book', requireToken, compression(), clients.minuteBook);

router.get('/shareholdings', requireToken, ledger.shareholdings);
router.post('/share-transactions', requireSession, ledger.recordEntry);
router.post('/share-transactions/:id/void', requireSession, ledger.voidEntry);

export default router;
