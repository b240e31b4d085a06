import { readFile } from 'node:fs/promises';
import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';

/**
 * Gives `{pdf}`, or `{problem}`, which is "password" or "damaged". A PDF that only restricts
 * printing or copying opens. This blocks its thread, so call it in a worker.
 */
export const openPdf = async (path) => {
  const bytes = await readFile(path);
  try {
    const pdf = await PDFDocument.load(bytes, {
      password: '',
      parseSpeed: ParseSpeeds.Fastest,
      updateMetadata: false,
    });
    return pdf.getPageCount() > 0 ? { pdf } : { problem: 'damaged' };
  } catch (error) {
    return { problem: /password/i.test(error.message) ? 'password' : 'damaged' };
  }
};
