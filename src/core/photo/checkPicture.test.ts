import fc from 'fast-check';
import sharp from 'sharp';
import { captureTimeFrom } from './captureTime';
import { checkPicture } from './checkPicture';

const picture = (side = 64) =>
  sharp({ create: { width: side, height: side, channels: 3, background: 'grey' } });
const check = (bytes) => () => checkPicture(bytes, { heic: false });

test.each(['jpeg', 'png', 'webp'])('a whole %s passes, and none of its beginnings does', async (format) => {
  const bytes = await picture().toFormat(format).toBuffer();
  expect(check(bytes)).not.toThrow();
  fc.assert(
    fc.property(fc.integer({ min: 20, max: bytes.length - 5 }), (length) => {
      expect(check(bytes.subarray(0, length))).toThrow('cut off');
    }),
    { seed: 3 },
  );
});

test('a motion photo, with video after its end, passes', async () => {
  expect(check(Buffer.concat([await picture().jpeg().toBuffer(), Buffer.alloc(5000, 7)]))).not.toThrow();
});

test('a photo over the limit is refused from its header', async () => {
  const bytes = await picture().png().toBuffer();
  bytes.writeUInt32BE(10_000, 16);
  bytes.writeUInt32BE(10_000, 20);
  expect(check(bytes)).toThrow('The photo has 100 MP, and the limit is 64 MP');
});

test('a capture time is local, and an impossible one is ignored', () => {
  const now = new Date(2026, 5, 1);
  expect(captureTimeFrom('2026:05:01 23:30:00', now)).toBe(new Date(2026, 4, 1, 23, 30).toISOString());
  for (const time of [undefined, '0000:00:00 00:00:00', '1980:01:01 00:00:00', '2031:01:01 00:00:00']) {
    expect(captureTimeFrom(time, now)).toBeNull();
  }
});
