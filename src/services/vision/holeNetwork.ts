import { Asset } from 'expo-asset';
import type * as Tflite from 'react-native-fast-tflite';
import model from '@/assets/models/holes.tflite';
import { networkLoader } from './networkLoader';

export const loadHoleNetwork = networkLoader(async () => {
  // Imported late, so that a missing native module costs the hole finder and not the whole app.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { loadTensorflowModel }: typeof Tflite = require('react-native-fast-tflite');
  // Android release builds cannot read the model from the bundle, only from a file.
  const { localUri, uri } = await Asset.fromModule(model).downloadAsync();
  const compiled = await loadTensorflowModel({ url: localUri ?? uri }, []);
  return {
    async run(rgba) {
      const [answers] = await compiled.run([rgba.slice().buffer]);
      if (!answers) throw new Error('The hole finder gave no answer.');
      return new Float32Array(answers).slice();
    },
  };
});
