import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import type { Context } from '../context';
import { getLinkPreview, type LinkPreview } from '../modules/sharing/link-preview.service';
import { html } from './html';

const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;

function renderPreviewTags(
  { title, description }: LinkPreview,
  publicUrl: string,
  pagePath: string,
): string {
  return html`<meta name="description" content="${description}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Shuttle Adda" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${publicUrl + pagePath}" />
    <meta property="og:image" content="${publicUrl}/app/link-preview.png" />`.markup;
}

/** Serves the web export in `webDirectory` under `/app`, with Open Graph tags for each screen. */
export function createWebAppRouter(context: Context, webDirectory: string): Router {
  const [pageStart, pageEnd] = readFileSync(path.join(webDirectory, 'index.html'), 'utf8').split(
    '</head>',
  );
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
          response.setHeader(
            'Cache-Control',
            CONTENT_HASH_PATTERN.test(filePath)
              ? 'public, max-age=31536000, immutable'
              : 'no-cache',
          );
        },
      },
    }),
  );
  // A missing bundle must be a 404, not the page.
  router.use('/app/_expo', (_request, response) => void response.sendStatus(404));
  router.get('/app{/*segments}', async (request, response) => {
    const preview = await getLinkPreview(context, request.params.segments ?? []);
    const tags = renderPreviewTags(preview, context.settings.publicUrl, request.path);
    response.set('Cache-Control', 'no-cache').send(`${pageStart}${tags}</head>${pageEnd}`);
  });
  return router;
}
