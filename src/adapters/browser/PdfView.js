import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { loadPdfEngine } from './pdfEngine.js';

// On a wide screen, a page as wide as the window would show only a few lines.
const LARGEST_FIT = 1.2;

const fit = (viewer, zoom) => {
  if (viewer.container.clientWidth === 0) return;
  viewer.currentScaleValue = 'page-width';
  viewer.currentScale = Math.min(viewer.currentScale, LARGEST_FIT) * zoom;
};

const PdfView = ({ uri, label, password, zoom, jump, onLoad, onPageChange, onError }) => {
  const container = useRef(null);
  const [viewer, setViewer] = useState(null);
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
      opening.eventBus.on('pagesinit', () => setViewer(opening));
      opening.eventBus.on('pagechanging', ({ pageNumber }) => turned(pageNumber));
      const pdf = await task.promise;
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
    if (!viewer) return undefined;
    fit(viewer, zoom);
    const observer = new ResizeObserver(() => fit(viewer, zoom));
    observer.observe(viewer.container, { box: 'border-box' });
    return () => observer.disconnect();
  }, [viewer, zoom]);

  useEffect(() => {
    viewer?.scrollPageIntoView({ pageNumber: Math.min(jump.page, viewer.pagesCount) });
  }, [viewer, jump]);

  return (
    <div ref={container} style={SCROLLER} role="document" aria-label={label} tabIndex={0}>
      <div className="pdfViewer" />
    </div>
  );
};

const SCROLLER = { position: 'absolute', inset: 0, overflow: 'auto' };

export default PdfView;
