import pdfjsPackage from 'pdfjs-dist/package.json';
import { APP_FILES } from './appFiles.js';

const BASE = `${APP_FILES}pdfjs/${pdfjsPackage.version}/`;

const loadStyles = () =>
  new Promise((onload, onerror) => {
    const link = { rel: 'stylesheet', href: `${BASE}pdf_viewer.css`, onload, onerror };
    document.head.append(Object.assign(document.createElement('link'), link));
  });

const load = async () => {
  const [pdfjs] = await Promise.all([
    import(/* @metro-ignore */ `${BASE}pdf.min.mjs`),
    loadStyles(),
  ]);
  pdfjs.GlobalWorkerOptions.workerSrc = `${BASE}pdf.worker.min.mjs`;
  const worker = new pdfjs.PDFWorker();
  // The viewer finds the library in a global, so it loads second.
  const { EventBus, PDFViewer } = await import(/* @metro-ignore */ `${BASE}pdf_viewer.mjs`);

  return {
    // Forms and annotations are drawn, and nothing in a document is live.
    createViewer: (container) =>
      new PDFViewer({
        container,
        eventBus: new EventBus(),
        annotationMode: pdfjs.AnnotationMode.ENABLE,
        annotationEditorMode: pdfjs.AnnotationEditorType.DISABLE,
        enableAutoLinking: false,
      }),

    openDocument: (data, password) =>
      pdfjs.getDocument({
        data,
        password,
        worker,
        isEvalSupported: false,
        // The viewer then reads a page when it comes into view, and not all of them first.
        disableAutoFetch: true,
        cMapUrl: `${BASE}cmaps/`,
        iccUrl: `${BASE}iccs/`,
        standardFontDataUrl: `${BASE}standard_fonts/`,
        wasmUrl: `${BASE}wasm/`,
      }),
  };
};

let engine;

/** pdf.js from our own origin, loaded when the first document is opened. */
export const loadPdfEngine = () => {
  engine ??= load().catch((error) => {
    engine = undefined;
    throw error;
  });
  return engine;
};
