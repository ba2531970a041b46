import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

/** Serves the web export in `webDirectory` under `/app`. */
export function createWebAppRouter(webDirectory: string): Router {
  const router = Router();
  router.get('/', (_request, response) => response.redirect('/app/'));
  router.use(
    '/app',
    expressStaticGzip(webDirectory, {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: {
        index: false,
        setHeaders: (response, filePath) => {
          const hasContentHash = /[.-][0-9a-f]{32}[.@]/.test(filePath);
          response.setHeader(
            'Cache-Control',
            hasContentHash ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      },
    }),
  );
  router.get('/app{/*screenPath}', (_request, response) => {
    response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: webDirectory });
  });
  return router;
}
