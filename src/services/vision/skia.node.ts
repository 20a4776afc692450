import { createRequire } from 'node:module';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import type { CanvasKit } from 'canvaskit-wasm';
import type { SkiaApi } from '@/core/vision/skiaPhoto';

let loading: Promise<SkiaApi> | undefined;

export function loadSkia(): Promise<SkiaApi> {
  const start: () => Promise<CanvasKit> = createRequire(__filename)('canvaskit-wasm/bin/full/canvaskit');
  loading ??= start().then(JsiSkApi);
  return loading;
}
