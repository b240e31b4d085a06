import { Text as SvgText } from 'react-native-svg';
import { createPicker } from '../picker.js';
import { database, secrets } from './database.js';
import { instances, lifecycle, network } from './environment.js';
import { images } from './exports/images.js';
import { mail } from './exports/mail.js';
import { print } from './exports/print.js';
import { files } from './files.js';
import PdfView from './PdfView.js';
import { sharing } from './sharing.js';
import { transport } from './transport.js';

export const browserAdapters = {
  database,
  secrets,
  files,
  transport,
  instances,
  network,
  lifecycle,
  sharing,
  mail,
  print,
  images,
  PdfView,
  SvgText,
  picker: createPicker((asset) => asset.file),
  // Crashlytics has no browser SDK, so nothing leaves the page.
  crashes: { report: (code, error) => console.warn(code, error ?? '') },
  newId: () => crypto.randomUUID(),
  now: () => Date.now(),
};
