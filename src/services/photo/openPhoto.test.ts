import sharp from 'sharp';
import { scaling } from '@/core/geometry/transform';
import { openPhoto } from './openPhoto.node';

test('a photo is drawn upright through the transform', async () => {
  const redLeftHalf = await sharp({ create: { width: 200, height: 200, channels: 3, background: 'red' } })
    .extend({ right: 200, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const photo = await openPhoto(redLeftHalf);
  const { rgba } = await photo.render(scaling(0.1), { width: 20, height: 40 });
  expect([photo.width, photo.height]).toEqual([200, 400]);
  expect(rgba[4 * (5 * 20 + 10)]).toBeGreaterThan(240);
  expect(rgba[4 * (35 * 20 + 10) + 2]).toBeGreaterThan(240);
});
