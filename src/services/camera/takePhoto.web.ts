import type { CameraView } from 'expo-camera';
import type { Capture } from './capture.types';

const FULL_SIZE = { width: { ideal: 4096 }, height: { ideal: 4096 }, resizeMode: 'none' };
const RETRY_MS = 100;
const ATTEMPTS = 50;

export async function takePhoto(camera: CameraView): Promise<Capture> {
  for (let attempt = 1; ; attempt++) {
    try {
      // expo-camera opens the stream at the browser's default of 640 × 480, too coarse for holes.
      const video = document.querySelector('video');
      await (video?.srcObject as MediaStream).getVideoTracks()[0]?.applyConstraints(FULL_SIZE);
      await new Promise((shown) => video?.requestVideoFrameCallback(shown));
      return { uri: (await camera.takePictureAsync({ imageType: 'jpg', quality: 0.95 })).uri };
    } catch (error) {
      // The camera says that it is ready before it has a frame.
      if (attempt === ATTEMPTS) throw error;
      await new Promise((retry) => setTimeout(retry, RETRY_MS));
    }
  }
}
