import { useCallback, useState } from 'react';
import { fitted } from './viewport.js';

/**
 * Returns `[view, move]`, where `move` takes one of viewport.js's changes. The diagram fits its frame
 * until it is moved, and again after `move(null)` or when it is drawn at another size.
 */
export const useViewport = (diagram, frame) => {
  const [moved, setMoved] = useState(null);
  const size = [diagram.width, diagram.height].join();

  const move = useCallback(
    (change) =>
      setMoved((last) => {
        if (!change) return null;
        const before = last?.size === size ? last.view : fitted(diagram, frame);
        const view = change(before, diagram, frame);
        return view === before ? last : { size, view };
      }),
    [diagram, frame, size],
  );

  return [moved?.size === size ? moved.view : fitted(diagram, frame), move];
};
