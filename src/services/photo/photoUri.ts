import { photoIdOf } from '@/core/records/fields';
import type { Target } from '@/types/target.types';
import { localPhotoUri } from './photoFiles';

/** Null when the photo cannot be had. */
export const photoUri = (target: Target): Promise<string | null> => localPhotoUri(photoIdOf(target));
