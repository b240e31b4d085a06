import { PDFPage } from '@cantoo/pdf-lib';
import { COLOURS, MARGIN, STYLES } from './look.js';

// A `press` is `{pdf, lettering, paper}`: the book being made, its fonts and its page size.

/** A page that has no place in the book yet. */
export const loosePage = ({ pdf, paper }, size = paper) => {
  const page = PDFPage.create(pdf);
  page.setSize(...size);
  return page;
};

/** Writes down a page from the top, and on to new `pages` as each fills. */
export const createFlow = (press) => {
  const { lettering, paper } = press;
  const top = paper[1] - MARGIN;

  const flow = {
    pages: [loosePage(press)],
    y: top,
    width: paper[0] - 2 * MARGIN,

    /** Turns the page unless this height fits, or would not fit on any. True if it turned. */
    makeRoom: (height) => {
      if (flow.y - height >= MARGIN || height > top - 2 * MARGIN) return false;
      flow.pages.push(loosePage(press));
      flow.y = top;
      return true;
    },

    /** Draws on the current line, at `x` from the left margin. */
    put: (line, style, x = 0, align = 0) =>
      lettering.draw(flow.pages.at(-1), line, style, {
        x: MARGIN + x,
        y: flow.y - style.size,
        align,
      }),

    paragraph: (text, style, gapAfter = 0) => {
      for (const line of lettering.wrap(text, style, flow.width)) {
        flow.makeRoom(style.leading);
        flow.put(line, style);
        flow.y -= style.leading;
      }
      flow.y -= gapAfter;
    },

    rule: (color = COLOURS.rule, thickness = 0.5, length = flow.width) =>
      flow.pages.at(-1).drawLine({
        start: { x: MARGIN, y: flow.y },
        end: { x: MARGIN + length, y: flow.y },
        color,
        thickness,
      }),

    title: (title, subtitle) => {
      flow.y -= 12;
      flow.paragraph(title, STYLES.title);
      if (subtitle) flow.paragraph(subtitle, STYLES.note);
      flow.y -= 18;
    },
  };
  return flow;
};
