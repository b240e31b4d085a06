import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { loadPdfEngine } from './pdfEngine.js';

// On a wide screen, a page as wide as the window would show only a few lines.
const LARGEST_FIT = 1.2;
const PIXELS_PER_POINT = 96 / 72;
const MARGINS = 24;
const PAGES_MEASURED = 12;

/** The widest of the first pages, short of a fold-out that would make the rest too small to read. */
const widthToFit = async (pdf) => {
  const length = Math.min(pdf.numPages, PAGES_MEASURED);
  const pages = await Promise.allSettled(Array.from({ length }, (_, at) => pdf.getPage(at + 1)));
  const widths = pages
    .flatMap(({ value: page }) => page?.getViewport({ scale: 1 }).width ?? [])
    .sort((a, b) => a - b);
  const usual = widths[Math.floor((widths.length - 1) / 2)];
  return widths.findLast((width) => width <= usual * 2) * PIXELS_PER_POINT;
};

const scaleToFit = ({ clientWidth }, pageWidth) =>
  Math.min((clientWidth - MARGINS) / pageWidth, LARGEST_FIT);

// A viewer behind another screen has no width, and keeps the scale that it had.
const setScale = (viewer, scale) => {
  if (scale > 0) viewer.currentScale = scale;
};

const fit = ({ viewer, pageWidth }, zoom) =>
  setScale(viewer, scaleToFit(viewer.container, pageWidth) * zoom);

const PdfView = ({ uri, label, password, zoom, jump, onLoad, onPageChange, onError }) => {
  const container = useRef(null);
  const [shown, setShown] = useState(null);
  const loaded = useEffectEvent(onLoad);
  const turned = useEffectEvent(onPageChange);
  const failed = useEffectEvent(onError);

  useEffect(() => {
    let closed = false;
    let close;

    const show = async () => {
      const bytes = fetch(uri).then((response) => response.arrayBuffer());
      const [engine, data] = await Promise.all([loadPdfEngine(), bytes]);
      if (closed) return;
      const opening = engine.createViewer(container.current);
      const task = engine.openDocument(data, password);
      close = () => {
        opening.setDocument(null);
        task.destroy();
      };
      const pdf = await task.promise;
      const pageWidth = await widthToFit(pdf);
      if (closed) return;
      // Measured before there are pages, so that hundreds of them are laid out only once.
      const scale = scaleToFit(opening.container, pageWidth);
      opening.eventBus.on('pagesinit', () => {
        setScale(opening, scale);
        setShown({ viewer: opening, pageWidth });
      });
      opening.eventBus.on('pagechanging', ({ pageNumber }) => turned(pageNumber));
      opening.setDocument(pdf);
      loaded(pdf.numPages);
    };
    show().catch(
      (error) => closed || failed({ needsPassword: error.name === 'PasswordException' }),
    );

    return () => {
      closed = true;
      close?.();
    };
  }, [uri, password]);

  useEffect(() => {
    if (!shown) return undefined;
    fit(shown, zoom);
    const observer = new ResizeObserver(() => fit(shown, zoom));
    observer.observe(shown.viewer.container, { box: 'border-box' });
    return () => observer.disconnect();
  }, [shown, zoom]);

  useEffect(() => {
    shown?.viewer.scrollPageIntoView({ pageNumber: Math.min(jump.page, shown.viewer.pagesCount) });
  }, [shown, jump]);

  return (
    <div ref={container} style={SCROLLER} role="document" aria-label={label} tabIndex={0}>
      <div className="pdfViewer" />
    </div>
  );
};

const SCROLLER = { position: 'absolute', inset: 0, overflow: 'auto' };

export default PdfView;
