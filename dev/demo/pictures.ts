import { crc32, deflateSync } from 'node:zlib';

type Color = readonly [number, number, number];

export interface Landscape {
  skyTop: Color;
  skyBottom: Color;
  sun: { x: number; y: number; color: Color };
  /** From the farthest to the nearest. */
  hills: Color[];
}

const WIDTH = 720;
const HEIGHT = 480;
const SUN_RADIUS = 46;
const PNG_SIGNATURE = Buffer.from([137, 80, 78, 71, 13, 10, 26, 10]);

// prettier-ignore
export const LANDSCAPES = {
  meadow: {
    skyTop: [112, 178, 236], skyBottom: [226, 242, 250],
    sun: { x: 540, y: 110, color: [255, 244, 196] },
    hills: [[150, 196, 160], [98, 164, 106], [54, 124, 76]],
  },
  sea: {
    skyTop: [86, 150, 220], skyBottom: [210, 234, 246],
    sun: { x: 330, y: 130, color: [255, 250, 225] },
    hills: [[58, 134, 182], [96, 184, 200], [238, 218, 176]],
  },
  sunset: {
    skyTop: [96, 84, 158], skyBottom: [255, 176, 118],
    sun: { x: 380, y: 230, color: [255, 226, 160] },
    hills: [[160, 100, 128], [104, 70, 116], [56, 46, 88]],
  },
} satisfies Record<string, Landscape>;

function mixColors(from: Color, to: Color, share: number): Color {
  if (share <= 0) return from;
  if (share >= 1) return to;
  return [
    from[0] + (to[0] - from[0]) * share,
    from[1] + (to[1] - from[1]) * share,
    from[2] + (to[2] - from[2]) * share,
  ];
}

function getPixel({ skyTop, skyBottom, sun, hills }: Landscape, x: number, y: number): Color {
  const sky = mixColors(skyTop, skyBottom, y / (HEIGHT * 0.6));
  let color = mixColors(sky, sun.color, SUN_RADIUS - Math.hypot(x - sun.x, y - sun.y));
  hills.forEach((hillColor, index) => {
    const ridgeY =
      HEIGHT * (0.56 + index * 0.13) + 22 * Math.sin(x / (90 + index * 35) + index * 2);
    color = mixColors(color, hillColor, y - ridgeY);
  });
  return color;
}

function buildChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** Returns an 8-bit RGB PNG. */
export function drawLandscape(landscape: Landscape): Buffer {
  // Each row starts with a filter byte, which stays 0.
  const rowLength = 1 + WIDTH * 3;
  const rows = Buffer.alloc(rowLength * HEIGHT);
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) rows.set(getPixel(landscape, x, y), y * rowLength + 1 + x * 3);
  }
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 2, 0, 0, 0]);
  header.writeUInt32BE(WIDTH, 0);
  header.writeUInt32BE(HEIGHT, 4);
  return Buffer.concat([
    PNG_SIGNATURE,
    buildChunk('IHDR', header),
    buildChunk('IDAT', deflateSync(rows)),
    buildChunk('IEND', Buffer.alloc(0)),
  ]);
}
