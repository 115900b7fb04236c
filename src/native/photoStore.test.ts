import ImageResizer from '@bam.tech/react-native-image-resizer';

import {
  entries,
  File,
  listFileUris,
  resetFileSystem,
} from '../test-support/fakeFileSystem';
import { createPhotoStore } from './photoStore';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('expo-file-system', () =>
  jest.requireActual('../test-support/fakeFileSystem'),
);

const CAPTURE_URI = 'file:///cache/capture.jpg';

const photoStore = createPhotoStore({ reportError: jest.fn() });

function saveCapture(bytesPerQualityPoint = 1000) {
  entries.set(CAPTURE_URI, new Uint8Array(1));
  ImageResizer.createResizedImage.mockImplementation(
    async (_uri, _width, _height, _format, quality) => {
      const uri = `file:///cache/${quality}.JPEG`;
      entries.set(uri, new Uint8Array(quality * bytesPerQualityPoint));
      return { uri };
    },
  );
  return photoStore.savePhoto(CAPTURE_URI);
}

beforeEach(resetFileSystem);

it('lowers the quality until the photo fits in 200 KB', async () => {
  const fileName = await saveCapture(3500);

  expect(new File(photoStore.getPhotoUri(fileName)).size).toBe(175_000);
});

it('keeps the photo in the documents directory and nothing in the cache', async () => {
  const fileName = await saveCapture(3500);

  expect(listFileUris()).toEqual([
    `file:///documents/punch-photos/${fileName}`,
  ]);
});

it('keeps a photo that is still too large at the lowest quality', async () => {
  const fileName = await saveCapture(10_000);

  expect(await photoStore.hasPhoto(fileName)).toBe(true);
});

it('lists no photos before the first is saved', async () => {
  expect(await photoStore.listPhotos()).toEqual([]);
});

it('deletes only the named photo, and tolerates a repeat', async () => {
  const deletedName = await saveCapture();
  const keptName = await saveCapture();

  await photoStore.deletePhoto(deletedName);
  await photoStore.deletePhoto(deletedName);

  expect(await photoStore.listPhotos()).toEqual([keptName]);
});

it('gives an upload part the type that Android requires', () => {
  expect(photoStore.createUploadPart('photo.jpg')).toEqual({
    uri: 'file:///documents/punch-photos/photo.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
