import { readFile } from 'node:fs/promises';
import * as fontkit from 'fontkit';

// The fonts that every PDF reader has cannot write "Łukasz".
const FONT_FILES = {
  sans: 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf',
  sansBold: 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf',
  serif: 'dejavu-fonts-ttf/ttf/DejaVuSerifCondensed.ttf',
  eastAsian: '@fontsource/unifontex/files/unifontex-latin-400-normal.woff',
};

/** Adds a font to the PDF. Only the letters that are drawn with it end up in the file. */
export const embedFont = async (pdf, name) => {
  pdf.registerFontkit(fontkit);
  const bytes = await readFile(new URL(import.meta.resolve(FONT_FILES[name])));
  return pdf.embedFont(bytes, { subset: true });
};
