import path from 'node:path';
import { ROOT, runExpo } from './expo.js';
import { copyPdfViewer, listOfflineFiles } from './web-files.js';

await copyPdfViewer();
await runExpo(['export', '--platform', 'web']);
await listOfflineFiles(path.join(ROOT, 'dist'));
