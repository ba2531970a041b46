import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { BRAND_PATHS, BRAND_ROTATION } from '../packages/mobile/src/components/brand-paths';
import { palette } from '../packages/mobile/src/theme/palette';

const ICONS = [
  { path: 'assets/icon.png', size: 1024, padding: 12, cornerRadius: 0 },
  { path: 'assets/favicon.png', size: 96, padding: 6, cornerRadius: 16 },
  { path: 'assets/adaptive-icon.png', size: 1024, padding: 26, cornerRadius: null },
  { path: 'assets/notification-icon.png', size: 96, padding: 0, cornerRadius: null },
  { path: 'public/link-preview.png', size: 400, padding: 12, cornerRadius: 0 },
];

for (const { path, size, padding, cornerRadius } of ICONS) {
  const side = 64 + 2 * padding;
  const background = `<linearGradient id="hero" x2="1" y2="1"><stop stop-color="${palette.teal900}"/><stop offset="1" stop-color="${palette.teal700}"/></linearGradient>
    <rect width="${side}" height="${side}" rx="${cornerRadius}" fill="url(#hero)"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${side} ${side}">
    ${cornerRadius === null ? '' : background}
    <path fill="white" transform="translate(${padding} ${padding}) ${BRAND_ROTATION}" d="${BRAND_PATHS.join('')}"/></svg>`;
  const outputPath = fileURLToPath(new URL(`../packages/mobile/${path}`, import.meta.url));
  await sharp(Buffer.from(svg)).png().toFile(outputPath);
}
