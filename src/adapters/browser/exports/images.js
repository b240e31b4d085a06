import { sheetSvg } from '../../../../domain/diagram/drawing/markup.js';
import { writeBlob } from '../files.js';

export const images = {
  // A canvas needs no place on the screen.
  Stage: () => null,

  writePng: async ({ sheet, pixels }, path) => {
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(sheetSvg(sheet, pixels))}`;
    await image.decode();

    const canvas = new OffscreenCanvas(pixels.width, pixels.height);
    const context = canvas.getContext('2d');
    context.fillStyle = sheet.background;
    context.fillRect(0, 0, pixels.width, pixels.height);
    context.drawImage(image, 0, 0);
    await writeBlob(path, await canvas.convertToBlob({ type: 'image/png' }));
  },
};
