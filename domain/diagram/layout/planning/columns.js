import { cheapest, maxOf, sumOf } from '../numbers.js';
import { countNets } from '../ports.js';
import {
  ARROW_ROOM,
  BOX_GAP,
  ENTRY,
  EXIT,
  LABEL_GAP,
  LINE_GAP,
  PORT_INSET,
  STACK_GAP,
} from '../spacing.js';

// A subtree whose members each have a single holder folds into a block: a box over a row of
// columns. A column is one block entered from above, or a stack of blocks entered from a spine on
// their left. Its `axis` is where a box that stands over it should have its middle.

const SNAP = 48;

/** The nodes that fold into a block, from nodes sorted from top to bottom. */
export const foldedNodes = (sorted) => {
  const folded = new Set();
  for (const node of [...sorted].reverse()) {
    const hangsAlone = node.ins.length === 1 && node.loops.length === 0;
    if (hangsAlone && node.outs.every(({ target }) => folded.has(target))) folded.add(node);
  }
  return folded;
};

const pitchOf = (block) => block.height + STACK_GAP;

const stackHeight = (blocks) => sumOf(blocks, pitchOf) - STACK_GAP;

const toColumn = (blocks) => {
  const { link, width, height, axis } = blocks[0];
  if (blocks.length === 1) return { blocks, indent: 0, width, height, axis, entry: axis };
  const links = blocks.map((block) => block.link);
  const spines = (countNets(links) - 1) * LINE_GAP;
  const indent = spines + LABEL_GAP + maxOf(links, ({ label }) => label.width) + ARROW_ROOM;
  return {
    blocks,
    indent,
    width: indent + maxOf(blocks, (block) => block.width),
    height: stackHeight(blocks),
    axis: link.source.width / 2 - PORT_INSET,
    entry: 0,
  };
};

/**
 * Where lines enter a column, from left to right. Its links are one holder's and share a spine, or
 * are several owners' and have one each, the outermost running furthest.
 */
export const entriesOf = ({ blocks, entry }) => {
  const links = blocks.map((block) => block.link);
  if (countNets(links) === 1) return [{ offset: entry, links }];
  return links
    .reverse()
    .map((link, index) => ({ offset: entry + index * LINE_GAP, links: [link] }));
};

const fillStacks = (blocks, room) => {
  const stacks = [];
  let used = Infinity;
  for (const block of blocks) {
    used += STACK_GAP + block.height;
    if (used <= room) {
      stacks[stacks.length - 1].push(block);
    } else {
      stacks.push([block]);
      used = block.height;
    }
  }
  return stacks;
};

/** The fewest stacks that fit the room, in equal shares if those fit too. */
const evenStacks = (blocks, room) => {
  const stacks = fillStacks(blocks, room);
  if (stacks.length === 1 || stacks.length === blocks.length) return stacks;
  const share = sumOf(blocks, pitchOf) / stacks.length;
  const evened = stacks.map(() => []);
  let before = 0;
  for (const block of blocks) {
    evened[Math.floor((before + block.height / 2) / share)].push(block);
    before += pitchOf(block);
  }
  return evened.every((stack) => stack.length > 0 && stackHeight(stack) <= room) ? evened : stacks;
};

/** Where a holder has its middle over several holdings, each `{middle, entry}`. */
export const middleOver = (holdings) => {
  const last = holdings[holdings.length - 1];
  const middle = Math.min(last.entry, Math.round((holdings[0].middle + last.middle) / 2));
  const { entry } = cheapest(holdings, (holding) => Math.abs(holding.entry - middle));
  return Math.abs(entry - middle) <= SNAP ? entry : middle;
};

export const middleOf = ({ blocks, axis, width }) => (blocks.length === 1 ? axis : width / 2);

/** The room over a row of columns for the labels of those that are entered from above. */
export const headroomOf = (columns) =>
  columns.some(({ blocks }) => blocks.length === 1) ? ENTRY : STACK_GAP;

const toBlock = (link, room) => {
  const { width, height, outs } = link.target;
  if (outs.length === 0) return { link, columns: [], width, height, axis: width / 2 };

  const head = height + EXIT + Math.floor(countNets(outs) / 2) * LINE_GAP;
  const columns = packColumns(outs, room - head - ENTRY);
  let end = -BOX_GAP;
  const holdings = columns.map((column) => {
    column.offset = end + BOX_GAP;
    end = column.offset + column.width;
    return { middle: column.offset + middleOf(column), entry: column.offset + column.entry };
  });
  const axis = columns.length === 1 ? columns[0].axis : middleOver(holdings);
  const overhang = Math.max(0, width / 2 - axis);
  for (const column of columns) column.offset += overhang;
  return {
    link,
    columns,
    width: overhang + Math.max(end, axis + width / 2),
    height: head + headroomOf(columns) + maxOf(columns, (column) => column.height),
    axis: overhang + axis,
  };
};

const bulk = (block) => (block.columns.length > 0 ? block.width : 0);

/**
 * Packs the subtrees under `links` into columns no taller than `room`, where their depth allows.
 * Blocks of like width go together, and entities that hold nothing stay in alphabetical order.
 */
export const packColumns = (links, room) => {
  const blocks = links.map((link) => toBlock(link, room));
  if (blocks.length === 1) return [toColumn(blocks)];
  const stacks = evenStacks(
    [...blocks].sort((a, b) => bulk(b) - bulk(a)),
    room,
  );
  return (stacks.length < blocks.length ? stacks : blocks.map((block) => [block])).map(toColumn);
};
