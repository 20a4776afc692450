import sharp from 'sharp';
import type { Sharp } from 'sharp';
import { palette } from '@/theme/palette';

const FOLDER = 'src/assets/images';
const mark = (): Sharp => sharp(`${FOLDER}/mark.svg`, { density: 144 });

// Android crops the mark to its middle, so it has a wide margin that the plain icon drops.
void mark().resize(1024).toFile(`${FOLDER}/mark.png`);
void mark()
  .extract({ left: 384, top: 384, width: 1280, height: 1280 })
  .resize(1024)
  .flatten({ background: palette.navy })
  .toFile(`${FOLDER}/icon.png`);
