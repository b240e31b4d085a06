import { description, perform } from '../controllers/desktop/desktopController.js';
import { OPERATIONS } from '../controllers/desktop/operations.js';
import { requireApiKey } from '../middleware/apiKey.js';
import { receiveDocument } from '../middleware/upload.js';
import { createRouter } from './createRouter.js';

const router = createRouter();

router.get('/desktop/openapi.json', description);

for (const operation of OPERATIONS) {
  const { method, path, hasFile } = operation;
  const guards = hasFile ? [requireApiKey, receiveDocument] : [requireApiKey];
  router[method](`/desktop${path}`, guards, perform(operation));
}

export default router;
