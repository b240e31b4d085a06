import { writeBlob } from '../files.js';

/** In a browser expo-print only opens the print dialog, so the file is written here. */
export const print = {
  writePdf: async (pages, path) => {
    const { drawPdf } = await import('./drawPdf.js');
    await writeBlob(path, new Blob([await drawPdf(pages)], { type: 'application/pdf' }));
  },
};
