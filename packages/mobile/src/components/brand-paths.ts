/** The shuttlecock mark, on a 64 × 64 grid. The app icons are rendered from the same paths. */
export const BRAND_PATHS = [
  'M32 6c4 2.5 5.5 6 5 10l-3 22h-4l-3-22c-.5-4 1-7.5 5-10z',
  'M15.5 10c4.5 1.2 7.2 4 8 8l4 20h-3.5l-9.5-18c-1.7-3.5-1.4-6.8 1-10z',
  'M48.5 10c-4.5 1.2-7.2 4-8 8l-4 20h3.5l9.5-18c1.7-3.5 1.4-6.8-1-10z',
  'M24 40.5h16v3.5H24z',
  'M24 46.5h16v3a8 8 0 0 1-16 0z',
];
export const BRAND_ROTATION = 'rotate(35 32 32)';
