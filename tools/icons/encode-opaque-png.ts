import { crc32, deflateSync } from 'node:zlib';
import type { RenderedImage } from '@resvg/resvg-js';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;
const COLOR_TYPE_RGB = 2;
const FILTER_NONE = 0;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type, 'ascii'), data]);
  return Buffer.concat([
    encodeUint32(data.length),
    body,
    encodeUint32(crc32(body)),
  ]);
}

/** The App Store rejects an icon with an alpha channel, and resvg always writes one. */
export function encodeOpaquePng({
  width,
  height,
  pixels,
}: RenderedImage): Buffer {
  const rgbBytes = pixels.filter((_, index) => index % 4 !== 3);
  const rowByteCount = width * 3;
  const rows = Array.from({ length: height }, (_, rowIndex) => [
    Uint8Array.of(FILTER_NONE),
    rgbBytes.subarray(rowIndex * rowByteCount, (rowIndex + 1) * rowByteCount),
  ]);
  const header = Buffer.concat([
    encodeUint32(width),
    encodeUint32(height),
    Uint8Array.of(BIT_DEPTH, COLOR_TYPE_RGB, 0, 0, 0),
  ]);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(Buffer.concat(rows.flat()))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
