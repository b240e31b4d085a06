import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';

const [WIDTH, HEIGHT] = [612, 792];
const MARGIN = 80;
const SIZE = 12;
const LEADING = 19;

const wrap = (text, font) => {
  const lines = [''];
  for (const word of text.split(' ')) {
    const longer = `${lines.at(-1)} ${word}`.trim();
    if (font.widthOfTextAtSize(longer, SIZE) > WIDTH - 2 * MARGIN) lines.push(word);
    else lines[lines.length - 1] = longer;
  }
  return lines;
};

export const PAGE_BREAK = '\f';

/** A PDF of paragraphs under a running header. One that starts with "# " is a centred heading. */
export const typeset = async (header, paragraphs) => {
  const pdf = await PDFDocument.create();
  const plain = await pdf.embedFont(StandardFonts.TimesRoman);
  const bold = await pdf.embedFont(StandardFonts.TimesRomanBold);
  let page;
  let y = 0;

  const centre = (text, font, size, height) =>
    page.drawText(text, {
      x: (WIDTH - font.widthOfTextAtSize(text, size)) / 2,
      y: height,
      font,
      size,
    });

  const makeRoom = (lines) => {
    if (y - lines * LEADING >= MARGIN - LEADING) return;
    page = pdf.addPage([WIDTH, HEIGHT]);
    centre(header, plain, 9, HEIGHT - 44);
    centre(`Page ${pdf.getPageCount()}`, plain, 9, 40);
    y = HEIGHT - MARGIN - SIZE;
  };

  for (const paragraph of paragraphs) {
    if (paragraph === PAGE_BREAK) y = 0;
    else if (paragraph.startsWith('# ')) {
      makeRoom(4);
      centre(paragraph.slice(2).toUpperCase(), bold, SIZE, y - LEADING / 2);
      y -= 2 * LEADING;
    } else {
      for (const line of wrap(paragraph, plain)) {
        makeRoom(1);
        page.drawText(line, { x: MARGIN, y, font: plain, size: SIZE });
        y -= LEADING;
      }
      y -= LEADING / 2;
    }
  }
  return Buffer.from(await pdf.save());
};
