import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Settings } from '../context';

export function createSecurityHeaders({ mapTileUrl, publicUrl }: Settings): RequestHandler {
  const isHttps = publicUrl.startsWith('https:');
  const tileOrigins = mapTileUrl ? [new URL(mapTileUrl).origin] : [];
  return helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', ...tileOrigins],
        // The QR scanner is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        connectSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
    // Google's sign-in popup reports back through `window.opener`.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // Mapbox checks a token's URL restrictions against the referrer.
    referrerPolicy: { policy: 'strict-origin' },
  });
}
