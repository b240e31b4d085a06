import { useState } from 'react';

// Drawing a part at a time keeps a redline of any length quick, and every jump exact.
const PARAGRAPHS_PER_PART = 80;

const FIRST_CHANGE = { change: 0 };

/** Where the reader is in a redline: the current change, and the part of the paper that is drawn. */
export const useRedlinePlace = (paragraphs) => {
  const [lastMove, setLastMove] = useState(FIRST_CHANGE);
  const moveTo = (place) => setLastMove({ ...place, paragraphs });
  const move = lastMove.paragraphs === paragraphs ? lastMove : FIRST_CHANGE;

  const { change } = move;
  const index =
    move.index ?? paragraphs.findIndex(({ runs }) => runs.some((run) => run.change === change));
  const start = index - (index % PARAGRAPHS_PER_PART);
  const end = start + PARAGRAPHS_PER_PART;

  const showFrom = (from) => {
    const ahead = paragraphs.slice(from).flatMap(({ runs }) => runs);
    moveTo({ index: from, change: ahead.find(({ kind }) => kind)?.change ?? change });
  };

  return {
    move,
    change,
    paragraphs: paragraphs.slice(start, end),
    target: paragraphs[index],
    goToChange: (to) => moveTo({ change: to }),
    showEarlier: start > 0 && (() => showFrom(start - 1)),
    showLater: end < paragraphs.length && (() => showFrom(end)),
  };
};
