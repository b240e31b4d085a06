import { printToFileAsync } from 'expo-print';
import { printableHtml } from '../../../../domain/diagram/drawing/markup.js';
import { moveIn } from '../files.js';

export const print = {
  writePdf: async ({ title, sheets }, path) => {
    const [{ width, height }] = sheets;
    const html = printableHtml({ title, sheets });
    // Left alone, Android applies the device's text size, and names outgrow their boxes.
    const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
    await moveIn(uri, path);
  },
};
