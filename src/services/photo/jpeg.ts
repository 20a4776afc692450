import type { Size } from '@/types/geometry.types';

export interface Jpeg extends Size {
  bytes: Uint8Array;
}

export const JPEG_QUALITY = 0.92;
