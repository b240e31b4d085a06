import { PageSizes, rgb } from '@cantoo/pdf-lib';

const colour = (hex) => rgb(...[...Buffer.from(hex, 'hex')].map((part) => part / 255));

export const COLOURS = {
  navy: colour('1E3A5F'),
  ink: colour('111827'),
  quiet: colour('475569'),
  silver: colour('C0C0C0'),
  rule: colour('D8DEE7'),
  white: colour('FFFFFF'),
};

const style = (font, size, color) => ({ font, size, color, leading: size * 1.15 + 2.5 });

export const STYLES = {
  coverName: style('serif', 30, COLOURS.navy),
  coverFirm: style('serif', 15, COLOURS.white),
  title: style('serif', 21, COLOURS.navy),
  lead: style('sans', 12, COLOURS.quiet),
  heading: style('sansBold', 11, COLOURS.navy),
  body: style('sans', 9.5, COLOURS.ink),
  strong: style('sansBold', 9.5, COLOURS.ink),
  note: style('sans', 9.5, COLOURS.quiet),
  columnTitle: style('sansBold', 8.5, COLOURS.navy),
  running: style('sans', 8, COLOURS.quiet),
};

export const MARGIN = 60;

/** Documents' own pages may come this close to the top and bottom, where the running lines are. */
export const RUNNING_ROOM = 36;

export const paperFor = (timeZone) =>
  /^(America|US|Canada)\//.test(timeZone) ? PageSizes.Letter : PageSizes.A4;
