import { imageMeta } from 'image-meta';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '@/constants/limits';

const JPEG_MARKER = 0xff;
const JPEG_SCAN = 0xda;
const JPEG_END = 0xd9;
const PNG_END = 0x49454e44;

/** Phones append video after a JPEG's end, and its thumbnail has an end of its own, so look after the scan. */
function jpegIsWhole(view: DataView): boolean {
  let scan = 2;
  while (scan + 4 <= view.byteLength && view.getUint8(scan + 1) !== JPEG_SCAN) {
    const padding = view.getUint8(scan) !== JPEG_MARKER || view.getUint8(scan + 1) === JPEG_MARKER;
    scan += padding ? 1 : 2 + view.getUint16(scan + 2);
  }
  for (let at = view.byteLength - 2; at > scan; at--) {
    if (view.getUint8(at) === JPEG_MARKER && view.getUint8(at + 1) === JPEG_END) return true;
  }
  return false;
}

function pngIsWhole(view: DataView): boolean {
  for (let chunk = 8; chunk + 8 <= view.byteLength; chunk += 12 + view.getUint32(chunk)) {
    if (view.getUint32(chunk + 4) === PNG_END) return true;
  }
  return false;
}

// Decoders fill the missing part of a cut-off picture with grey, which would silently lose its holes.
const IS_WHOLE: Record<string, (view: DataView) => boolean> = {
  jpg: jpegIsWhole,
  png: pngIsWhole,
  webp: (view) => view.getUint32(4, true) + 8 <= view.byteLength,
  heic: () => true,
};

const CUT_OFF = 'The file is cut off or damaged';

export function checkFileSize(byteCount: number): void {
  if (byteCount === 0) throw new Error('The file is empty');
  if (byteCount > MAX_PHOTO_BYTES) throw new Error(`The file is over ${MAX_PHOTO_BYTES / 2 ** 20} MB`);
}

function readHeader(bytes: Uint8Array): ReturnType<typeof imageMeta> | null {
  try {
    return imageMeta(bytes);
  } catch (error) {
    if (String(error).includes('Unsupported file type: undefined')) return null;
    throw new Error(CUT_OFF);
  }
}

/** Refuses a file that cannot be analysed, without decoding it. The error's message is for the user. */
export function checkPicture(bytes: Uint8Array, { heic }: { heic: boolean }): void {
  checkFileSize(bytes.length);
  const header = readHeader(bytes);
  const isWhole = IS_WHOLE[header?.type ?? ''];
  if (!header || !isWhole) throw new Error('The file is not a JPEG, PNG or WebP picture');
  if (header.type === 'heic' && !heic)
    throw new Error('Only the phone app reads HEIC. Save the photo as JPEG');
  const pixels = (header.width ?? 0) * (header.height ?? 0);
  if (pixels > MAX_PHOTO_PIXELS)
    throw new Error(`The photo has ${Math.round(pixels / 1e6)} MP, and the limit is 64 MP`);
  if (!isWhole(new DataView(bytes.buffer, bytes.byteOffset, bytes.length))) throw new Error(CUT_OFF);
}
