import { Router } from 'express';
import sharp from 'sharp';

const TILE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
  <rect width="256" height="256" fill="#eef2e6"/>
  <path d="M0 64h256M0 192h256M64 0v256M192 0v256" stroke="#fff" stroke-width="6"/></svg>`;

/** Serves `/{z}/{x}/{y}` with a drawn street grid. */
export function createMapTileRouter(): Router {
  return Router().get('/:z/:x/:y', async (_request, response) => {
    response.type('png').send(await sharp(Buffer.from(TILE_SVG)).png().toBuffer());
  });
}
