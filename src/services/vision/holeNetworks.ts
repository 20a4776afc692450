import type * as Tflite from 'react-native-fast-tflite';
import { modelAsset } from './modelAssets';
import { networkLoader } from './networkLoader';

export const loadHoleNetworks = networkLoader(async (name) => {
  // Imported late, so that a missing native module costs the hole finder and not the whole app.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { loadTensorflowModel }: typeof Tflite = require('react-native-fast-tflite');
  // Android release builds cannot read the model from the bundle, only from a file.
  const { localUri, uri } = await modelAsset(name).downloadAsync();
  const compiled = await loadTensorflowModel({ url: localUri ?? uri }, []);
  return async (rgba) => {
    const [answers] = await compiled.run([rgba.slice().buffer]);
    if (!answers) throw new Error('The hole finder gave no answer.');
    return new Float32Array(answers).slice();
  };
});
