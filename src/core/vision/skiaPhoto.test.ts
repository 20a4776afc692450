import fc from 'fast-check';
import { chain, rotation, scaling, translation } from '@/core/geometry/transform';
import { loadSkia } from '@/services/vision/skia.node';
import { pixelPhoto } from './pixelPhoto';
import { imageFromRaster, skiaPhoto } from './skiaPhoto';

const WHOLE = { width: 900, height: 600 };

/** The same waves at any size, as a decoder would shrink them. */
function waves({ width, height }) {
  const rgba = new Uint8Array(4 * width * height).fill(255);
  for (let at = 0; at < width * height; at++) {
    rgba[4 * at] = 128 + 120 * Math.sin((40 * ((at % width) + 0.5)) / width);
    rgba[4 * at + 2] = 128 + 120 * Math.sin((30 * (Math.floor(at / width) + 0.5)) / height);
  }
  return { width, height, rgba };
}

test("the phone's painter and the plain one draw the same picture", async () => {
  const skia = await loadSkia();
  const onPhone = skiaPhoto(skia, { ...WHOLE, decode: async (size) => imageFromRaster(skia, waves(size)) });
  const plain = pixelPhoto({ ...WHOLE, decode: async (size) => waves(size) });
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  await fc.assert(
    fc.asyncProperty(
      between(-3, 3),
      between(0.12, 2),
      between(-0.0005, 0.0005),
      async (angle, scale, tilt) => {
        const transform = chain(
          translation(-450, -300),
          [1, 0, 0, 0, 1, 0, tilt, 0, 1],
          rotation(angle),
          scaling(scale),
          translation(16, 16),
        );
        const [a, b] = await Promise.all(
          [onPhone, plain].map((photo) => photo.render(transform, { width: 32, height: 32 })),
        );
        expect(Math.max(...a.rgba.map((value, at) => Math.abs(value - b.rgba[at])))).toBeLessThan(6);
      },
    ),
    { seed: 1, numRuns: 30 },
  );
  onPhone.close();
});

test('an overview and close-ups of a 12 MP photo share one decode', async () => {
  const decode = jest.fn(async (size) => waves(size));
  const photo = pixelPhoto({ width: 3024, height: 4032, decode });
  for (const scale of [0.124, 0.2, 0.35]) await photo.render(scaling(scale), { width: 8, height: 8 });
  expect(decode.mock.calls).toEqual([[{ width: 1008, height: 1344 }]]);
});
