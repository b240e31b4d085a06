import { createFlow } from './flow.js';
import { COLOURS, STYLES } from './look.js';

const COLUMN_GAP = 20;
const PADDING = 5;

// A heading is never left at the foot of a page without the start of its table.
const ROOM_TO_START = 100;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** Dates and figures get the width of their longest entry, so that none is ever broken. */
const placeColumns = ({ lettering }, { columns, rows, total = [] }, width) => {
  const needed = columns.map(({ title, share }, index) =>
    share
      ? 0
      : [...new Set([title, total[index] ?? '', ...rows.map((row) => row[index])])]
          .map((text) => lettering.widthOf(text, STYLES.strong))
          .reduce((widest, next) => Math.max(widest, next)),
  );
  const spare = width - sum(needed) - COLUMN_GAP * (columns.length - 1);
  const shares = sum(columns.map(({ share = 0 }) => share));
  const widths = columns.map(({ share }, index) =>
    share ? (spare * share) / shares : needed[index],
  );
  return columns.map(({ align = 0 }, index) => ({
    align,
    width: widths[index],
    x: sum(widths.slice(0, index)) + COLUMN_GAP * index + align * widths[index],
  }));
};

const writeRows = (press, flow, table) => {
  const columns = placeColumns(press, table, flow.width);

  const writeRow = (texts, style, ...rule) => {
    const cells = columns.map(({ width }, index) =>
      press.lettering.wrap(texts[index], style, width),
    );
    const lineCount = Math.max(...cells.map((lines) => lines.length));
    if (flow.makeRoom(lineCount * style.leading + 2 * PADDING)) writeTitles();
    flow.y -= PADDING;
    for (let line = 0; line < lineCount; line += 1) {
      if (flow.makeRoom(style.leading)) writeTitles();
      for (const [index, { x, align }] of columns.entries()) {
        if (cells[index][line]) flow.put(cells[index][line], style, x, align);
      }
      flow.y -= style.leading;
    }
    flow.y -= PADDING;
    flow.rule(...rule);
  };
  const titles = table.columns.map(({ title }) => title);
  const writeTitles = () => writeRow(titles, STYLES.columnTitle, COLOURS.navy, 0.9);

  writeTitles();
  for (const row of table.rows) writeRow(row, STYLES.body);
  if (table.total) writeRow(table.total, STYLES.strong, COLOURS.navy);
};

export const registerPages = (press, { title, subtitle, tables }) => {
  const flow = createFlow(press);
  flow.title(title, subtitle);
  for (const table of tables) {
    flow.makeRoom(ROOM_TO_START);
    if (table.heading) flow.paragraph(table.heading, STYLES.heading);
    if (table.note) flow.paragraph(table.note, STYLES.note, 2);
    if (table.rows.length > 0) writeRows(press, flow, table);
    else flow.paragraph(table.empty, STYLES.body);
    flow.y -= 26;
  }
  return flow.pages;
};
