import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { pickPhoto } from '@/services/camera/pickPhoto';
import { releaseUri } from '@/services/files/appFiles';
import { disk, File, Paths } from '@/services/files/testing/fakeFileSystem';
import { removeSharedCopies, shareFile } from '@/services/share/shareFile';
import { localPhotoUri, readPhoto, removePhoto, thumbnailUri, writePhoto } from './photoFiles';
import { uprightJpeg } from './uprightJpeg';

const mockHeld = new Set();

jest.mock('expo-file-system', () => jest.requireActual('@/services/files/testing/fakeFileSystem'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const { disk } = jest.requireActual('@/services/files/testing/fakeFileSystem');
  function native(fields) {
    const object = { ...fields, release: () => mockHeld.delete(object) };
    mockHeld.add(object);
    return object;
  }
  function manipulate() {
    let size = { width: 6000, height: 8000 };
    const save = (saved) => async () => {
      disk.set('file:///app/cache/saved.jpg', Uint8Array.of(saved.width % 256));
      return { uri: 'file:///app/cache/saved.jpg', ...saved };
    };
    const context = native({
      resize: (to) => ((size = to), context),
      renderAsync: async () => native({ ...size, saveAsync: save(size) }),
    });
    return context;
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

beforeEach(() => disk.clear());

test("a photo is found again after an update has moved the app's folder", async () => {
  await writePhoto('a', Uint8Array.of(1));
  await writePhoto('a', Uint8Array.of(2));
  expect([...disk.keys()]).toEqual(['file:///app/documents/photos/a.jpg']);
  disk.set('file:///moved/photos/a.jpg', Uint8Array.of(2));
  const moved = jest.replaceProperty(Paths.document, 'uri', 'file:///moved/');
  expect(await localPhotoUri('a')).toBe('file:///moved/photos/a.jpg');
  moved.restore();
});

test('a write that fails leaves the photo as it was', async () => {
  await writePhoto('a', Uint8Array.of(1));
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await expect(writePhoto('a', Uint8Array.of(2))).rejects.toThrow('No space');
  expect(await readPhoto('a')).toEqual(Uint8Array.of(1));
});

test('a large photo is shrunk, and leaves no bitmap or cached copy behind', async () => {
  expect(await uprightJpeg('file:///photo.heic', 12_000_000)).toMatchObject({ width: 3000, height: 4000 });
  expect([mockHeld.size, disk.size]).toEqual([0, 0]);
});

test('removing a photo removes its thumbnail, and a missing photo has none', async () => {
  await writePhoto('a', Uint8Array.of(1));
  expect(await thumbnailUri('a')).toBe('file:///app/documents/thumbnails/a.jpg');
  await removePhoto('a');
  await removePhoto('a');
  expect([disk.size, await thumbnailUri('a'), await readPhoto('a')]).toEqual([0, null, null]);
});

test("a picked photo brings its time, and only the picker's copy is ever deleted", async () => {
  const uri = 'file:///app/cache/ImagePicker/a.heic';
  launchImageLibraryAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri, exif: { DateTimeOriginal: '2026:05:01 10:00:00' } }],
  });
  expect(await pickPhoto()).toEqual({ uri, exifTime: '2026:05:01 10:00:00' });
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickPhoto()).toBeNull();

  for (const file of [uri, 'file:///library/a.heic']) {
    disk.set(file, '');
    releaseUri(file);
  }
  expect([...disk.keys()]).toEqual(['file:///library/a.heic']);
});

test('a file can be shared twice under one name, and its copy removed', async () => {
  for (const contents of ['first', 'second'])
    await shareFile({ name: 'targets.csv', mimeType: 'text/csv', contents });
  expect(shareAsync).toHaveBeenLastCalledWith('file:///app/cache/shared/targets.csv', {
    mimeType: 'text/csv',
  });
  expect(disk.get('file:///app/cache/shared/targets.csv')).toBe('second');
  removeSharedCopies();
  expect(disk.has('file:///app/cache/shared/targets.csv')).toBe(false);
});
