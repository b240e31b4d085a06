import { cp, readdir, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

export const PUBLIC_DIR = path.resolve(import.meta.dirname, '../public');

const PDFJS_FILES = [
  'legacy/build/pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs',
  'legacy/web/pdf_viewer.mjs',
  'legacy/web/pdf_viewer.css',
  'legacy/web/images',
  'cmaps',
  'iccs',
  'standard_fonts',
  'wasm',
];

/** Puts pdf.js among the public files, so that the viewer loads nothing from another origin. */
export const copyPdfViewer = async () => {
  const manifest = require.resolve('pdfjs-dist/package.json');
  const target = path.join(PUBLIC_DIR, 'pdfjs', require(manifest).version);
  await rm(path.dirname(target), { recursive: true, force: true });
  for (const file of PDFJS_FILES) {
    const source = path.join(path.dirname(manifest), file);
    await cp(source, path.join(target, path.basename(file)), { recursive: true });
  }
};

/** Lists the versioned files, which are those in subfolders, for the browser to keep offline. */
export const listOfflineFiles = async (folder) => {
  const files = (await readdir(folder, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile() && entry.parentPath !== folder)
    .map((entry) => path.relative(folder, path.join(entry.parentPath, entry.name)))
    .map((file) => file.split(path.sep).join('/'));
  await writeFile(path.join(folder, 'offline-files.json'), JSON.stringify(files));
};
