import { once } from 'node:events';
import path from 'node:path';
import { inTransaction } from '../../../backend/config/database.js';
import { startSession } from '../../../backend/services/accounts/sessionService.js';
import { sampleApiKey } from '../../../dev/desktop/sampleKey.js';
import { handOverSampleSteps } from '../../../dev/desktop/sampleSteps.js';
import { connectDesktop } from '../../../dev/desktop/standIn.js';
import { loadSampleFirm } from '../../../dev/sample/sampleFirm.js';
import { apiFor } from '../../support/api.js';
import { startBackend } from '../../support/backend.js';

// The real backend with the sample firm, in a process that Jest does not compile or outlive.

const backend = await startBackend();
try {
  const { url, context } = backend;
  const { attorney, clients } = await loadSampleFirm(context);
  const apiKey = await sampleApiKey(context, path.join(context.settings.filesDir, 'api-key'));
  await handOverSampleSteps(connectDesktop(url, apiKey));

  const token = await inTransaction(context, (tx) => startSession(tx, attorney));
  const api = apiFor(url, token);
  const { entities, ...client } = clients.harrowgate;
  const [room] = (await api.get('/rooms')).items;
  process.send({
    url,
    token,
    user: await api.get('/auth/me'),
    client,
    parent: entities.holdings,
    entity: entities.marine,
    room: { ...room, ...(await api.get(`/rooms/${room.id}/contents`)) },
    step: (await api.get('/workflow-steps')).items[0],
  });
  await once(process, 'disconnect');
} finally {
  await backend.stop();
}
