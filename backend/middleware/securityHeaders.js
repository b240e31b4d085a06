import helmet from 'helmet';

export const securityHeaders = ({ publicUrl }) =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        // The PDF viewer decodes scans in WebAssembly and reads files from the device's own cache.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: publicUrl.startsWith('https:') ? [] : null,
      },
    },
  });

/** Clients' papers stay out of browser and proxy caches, which signing out could not wipe. */
export const noStore = (_req, res, next) => {
  res.setHeader('Cache-Control', 'no-store');
  next();
};
