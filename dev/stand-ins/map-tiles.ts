import { Router } from 'express';
import sharp from 'sharp';

const STREETS = 'M0 40h256M0 104h170M60 168h196M0 224h256M36 0v256M112 0v168M170 40v216M226 0v104';
const MAIN_ROADS = 'M0 136C80 110 170 162 256 136M76 0C96 90 56 170 76 256';
const LANDMARKS = [
  '<rect x="118" y="46" width="46" height="52" rx="6" fill="#cfe8c4"/>',
  '<ellipse cx="214" cy="196" rx="34" ry="20" fill="#b9dcf2"/>',
  '',
];

function drawTile(tileIndex: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" fill="none">
    <rect width="256" height="256" fill="#f0eee6"/>
    ${LANDMARKS[tileIndex % LANDMARKS.length] ?? ''}
    <path d="${STREETS}" stroke="#fff" stroke-width="4"/>
    <path d="${MAIN_ROADS}" stroke="#fbe3a4" stroke-width="7"/></svg>`;
}

/** Serves `/{z}/{x}/{y}` with drawn streets that match no real place. */
export function createMapTileRouter(): Router {
  return Router().get('/:z/:x/:y', async ({ params }, response) => {
    const svg = drawTile(Number(params.x) + 2 * Number(params.y));
    response.type('png').send(await sharp(Buffer.from(svg)).png().toBuffer());
  });
}
