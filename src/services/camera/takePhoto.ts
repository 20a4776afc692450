import type { CameraView } from 'expo-camera';
import type { Capture } from './capture.types';

export async function takePhoto(camera: CameraView): Promise<Capture> {
  const { uri } = await camera.takePictureAsync({ quality: 1, shutterSound: false });
  return { uri };
}
