import { loadHoleNetwork } from './holeNetwork';

const mockLoad = jest.fn();
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: mockLoad }));
jest.mock('@/assets/models/holes.tflite', () => 1);
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///holes.tflite' }) }) },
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
  await expect(loadHoleNetwork()).rejects.toThrow('could not be loaded');
  const network = await loadHoleNetwork();
  expect(await loadHoleNetwork()).toBe(network);
  expect(mockLoad).toHaveBeenLastCalledWith({ url: 'file:///holes.tflite' }, []);

  const answers = await Promise.all(
    [1, 2].map((level) => network.run(new Uint8Array(4 * 256 * 256).fill(level))),
  );
  expect(answers.map(([first]) => first)).toEqual([1, 2]);
  await expect(network.run(new Uint8Array(4))).rejects.toThrow('256 px');
});
