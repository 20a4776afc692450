import type { ImagePickerAsset } from 'expo-image-picker';

export const exifTimeOf = async ({ exif }: ImagePickerAsset): Promise<unknown> => exif?.DateTimeOriginal;
