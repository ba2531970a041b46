import sharp from 'sharp';

export interface HallColours {
  wall: string;
  floor: string;
  mat: string;
}

/** Metres to the right of the camera, above the floor, and ahead of the camera. */
type Point = [x: number, y: number, z: number];

const WIDTH_PX = 1200;
const HEIGHT_PX = 675;
const HORIZON_PX = 215;
const FOCAL_LENGTH_PX = 820;
const CAMERA_HEIGHT = 3;
const WALL_Z = 23;
const NET_Z = 13;
const COURT_CENTRES = [-7.6, 0, 7.6];
const SIDE_LINE_OFFSETS = [-3.05, -2.59, 2.59, 3.05];
const CROSS_LINE_OFFSETS = [-6.7, -5.94, -1.98, 1.98, 5.94, 6.7];

function drawPolygon(points: Point[], fill: string): string {
  const pixels = points.map(([x, y, z]) => [
    WIDTH_PX / 2 + (FOCAL_LENGTH_PX * x) / z,
    HORIZON_PX + (FOCAL_LENGTH_PX * (CAMERA_HEIGHT - y)) / z,
  ]);
  return `<polygon points="${pixels.join(' ')}" fill="${fill}"/>`;
}

/** A horizontal rectangle around `centre`. */
function drawFlat([x, y, z]: Point, width: number, depth: number, fill: string): string {
  const [left, right, near, far] = [x - width / 2, x + width / 2, z - depth / 2, z + depth / 2];
  return drawPolygon(
    [
      [left, y, near],
      [right, y, near],
      [right, y, far],
      [left, y, far],
    ],
    fill,
  );
}

/** A rectangle that faces the camera, with the middle of its lower edge at `base`. */
function drawUpright([x, y, z]: Point, width: number, height: number, fill: string): string {
  const [left, right, top] = [x - width / 2, x + width / 2, y + height];
  return drawPolygon(
    [
      [left, y, z],
      [right, y, z],
      [right, top, z],
      [left, top, z],
    ],
    fill,
  );
}

function drawCourt(x: number): string[] {
  return [
    ...SIDE_LINE_OFFSETS.map((offset) => drawFlat([x + offset, 0, NET_Z], 0.05, 13.4, 'white')),
    ...CROSS_LINE_OFFSETS.map((offset) => drawFlat([x, 0, NET_Z + offset], 6.1, 0.09, 'white')),
    ...[-4.34, 4.34].map((offset) => drawFlat([x, 0, NET_Z + offset], 0.05, 4.72, 'white')),
    drawUpright([x, 0.79, NET_Z], 6.1, 0.76, 'url(#net)'),
    drawUpright([x, 1.5, NET_Z], 6.1, 0.07, 'white'),
    ...[-3.05, 3.05].map((offset) => drawUpright([x + offset, 0, NET_Z], 0.09, 1.57, '#FACC15')),
    ...[16, 19, 22].map((z) => drawFlat([x, 6.2, z], 2.4, 0.7, '#FEFCE8')),
  ];
}

/** Draws a hall with three courts, to stand in for a photograph. */
export function drawVenuePhoto({ wall, floor, mat }: HallColours): Promise<Buffer> {
  const pillars = [-11.4, -3.8, 3.8, 11.4].map((x) => drawUpright([x, 0, WALL_Z], 0.5, 6, '#0004'));
  const mats = COURT_CENTRES.map((x) => drawFlat([x, 0, NET_Z], 6.9, 14.8, mat));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${HEIGHT_PX}">
    <pattern id="net" width="6" height="6" patternUnits="userSpaceOnUse">
      <path d="M0 0H6V6" fill="#0003" stroke="#000A"/>
    </pattern>
    <radialGradient id="shade" r="0.75">
      <stop offset="0" stop-color="white" stop-opacity="0.1"/><stop offset="1" stop-opacity="0.35"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="${floor}"/>
    ${drawUpright([0, 0, WALL_Z], 40, 12, '#1E293B')}
    ${drawUpright([0, 0, WALL_Z], 40, 6, wall)}
    ${drawUpright([0, 0, WALL_Z], 40, 1.2, '#0003')}
    ${[...pillars, ...mats, ...COURT_CENTRES.flatMap(drawCourt)].join('')}
    <rect width="100%" height="100%" fill="url(#shade)"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
