import { loadHoleNetworks } from './holeNetworks';

const mockLoad = jest.fn();
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: mockLoad }));
jest.mock('@/assets/models/scout.tflite', () => 'scout');
jest.mock('@/assets/models/inspector.tflite', () => 'inspector');
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (name) => ({ downloadAsync: async () => ({ localUri: `file:///${name}.tflite` }) }) },
}));

/** Like the native model, it reads and writes the same two buffers on every run. */
function modelWithSharedBuffers() {
  const output = new Float32Array(1);
  let input;
  return {
    async run([tile]) {
      input = new Uint8Array(tile);
      await new Promise((resolve) => setTimeout(resolve, 1));
      output[0] = input[0];
      return [output.buffer];
    },
  };
}

test('a failed load is tried again, and runs started together keep their own answers', async () => {
  mockLoad.mockRejectedValueOnce(new Error('No memory')).mockResolvedValue(modelWithSharedBuffers());
  await expect(loadHoleNetworks()).rejects.toThrow('could not be loaded');
  const networks = await loadHoleNetworks();
  expect(await loadHoleNetworks()).toBe(networks);
  expect(mockLoad).toHaveBeenCalledWith({ url: 'file:///scout.tflite' }, []);
  expect(mockLoad).toHaveBeenCalledWith({ url: 'file:///inspector.tflite' }, []);

  const answers = await Promise.all(
    [1, 2].map((level) => networks.inspector(new Uint8Array(4 * 96 * 96).fill(level))),
  );
  expect(answers.map(([first]) => first)).toEqual([1, 2]);
  await expect(networks.scout(new Uint8Array(4))).rejects.toThrow('192 px');
});
