import { jurisdictionName } from '../../../domain/records/jurisdictions.js';
import { createFlow } from './flow.js';
import { COLOURS, MARGIN, RUNNING_ROOM, STYLES } from './look.js';
import { longDate, REASONS } from './wording.js';

// What a printer adds around the records: the cover, notices, and each page's head and foot.

const BAND_PADDING = 44;
const LONG_NAME = 100;

export const coverPages = (press, { book: { entity }, asOf, today, firmName, preparedBy }) => {
  const flow = createFlow(press);
  const [width, height] = press.paper;
  const firmLines = press.lettering.wrap(firmName, STYLES.coverFirm, flow.width);
  const bandFoot = flow.y - firmLines.length * STYLES.coverFirm.leading - BAND_PADDING;
  const [page] = flow.pages;
  page.drawRectangle({ y: bandFoot, width, height: height - bandFoot, color: COLOURS.navy });
  page.drawRectangle({ y: bandFoot - 3, width, height: 3, color: COLOURS.silver });
  flow.paragraph(firmName, STYLES.coverFirm, 170);

  flow.paragraph('MINUTE BOOK', STYLES.heading, 10);
  const nameStyle = entity.legalName.length > LONG_NAME ? STYLES.title : STYLES.coverName;
  flow.paragraph(entity.legalName, nameStyle, 2);
  flow.paragraph(jurisdictionName(entity.jurisdiction), STYLES.lead, 22);
  flow.rule(COLOURS.silver, 2, 64);
  flow.y -= 22;
  flow.paragraph(`Registers as of ${longDate(asOf)}`, STYLES.lead, 22);

  flow.y = Math.min(flow.y, MARGIN + 48);
  flow.paragraph('Confidential', STYLES.strong);
  flow.paragraph(`Prepared by ${preparedBy} on ${longDate(today)}`, STYLES.note);
  return flow.pages;
};

/** What stands in the place of a document that cannot be included. */
export const noticePages = (press, { title, docDate, fileName }, problem) => {
  const flow = createFlow(press);
  flow.y -= 160;
  flow.title(title, longDate(docDate));
  flow.rule(COLOURS.silver, 2, 64);
  flow.y -= 20;
  flow.paragraph('This document could not be included', STYLES.heading, 4);
  flow.paragraph(REASONS[problem], STYLES.body, 4);
  flow.paragraph(`The original is kept in the minute book as “${fileName}”.`, STYLES.note);
  return flow.pages;
};

/** `head` and `footOf(page)` are each a text for the left and a short one for the right. */
export const addRunningLines = ({ lettering }, pages, { head, footOf }) => {
  const style = STYLES.running;
  const shortened = new Map();
  const shorten = (text, room) => {
    const [line, cut] = lettering.wrap(text.replace(/\s+/g, ' '), style, room);
    return cut ? `${line} …` : line;
  };

  for (const page of pages) {
    const { width, height } = page.getSize();
    const lines = [
      [head, height - RUNNING_ROOM + 8],
      [footOf(page), RUNNING_ROOM - 14],
    ];
    for (const [[left, right], y] of lines) {
      const room = Math.min(width, height) - 2 * MARGIN - 100;
      if (!shortened.has(left)) shortened.set(left, shorten(left, room));
      lettering.draw(page, shortened.get(left), style, { x: MARGIN, y });
      lettering.draw(page, right, style, { x: width - MARGIN, y, align: 1 });
    }
  }
};
