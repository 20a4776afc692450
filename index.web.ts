import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import type * as AppModule from '@/app/App';

void LoadSkiaWeb({ locateFile: (file: string) => `/${file}` }).then(() => {
  // Skia's modules read CanvasKit as they load, so the app is required only now.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  registerRootComponent((require('@/app/App') as typeof AppModule).App);
});
