import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Directory, File, Paths } from 'expo-file-system';
import { v4 as createUuid } from 'uuid';

import { runAsync } from '../device/runAsync';
import type { PhotoStore } from '../device/storage';
import type { CrashReporter } from '../device/system';
import { deleteTemporaryEntry } from './temporaryFiles';

// Queued punches refer to files in this directory, so it must keep its name.
const DIRECTORY_NAME = 'punch-photos';
const MAX_PHOTO_BYTES = 200_000;
const MAX_SIDE_PIXELS = 960;
const INITIAL_QUALITY = 80;
const MIN_QUALITY = 35;
const QUALITY_STEP = 15;

/** Writes an upright JPEG without metadata to the cache directory. */
async function resizePhoto(uri: string, quality: number): Promise<File> {
  const rotation = 0;
  const outputPath = null;
  const keepMetadata = false;
  const result = await ImageResizer.createResizedImage(
    uri,
    MAX_SIDE_PIXELS,
    MAX_SIDE_PIXELS,
    'JPEG',
    quality,
    rotation,
    outputPath,
    keepMetadata,
    { mode: 'contain', onlyScaleDown: true },
  );
  return new File(result.uri);
}

export function createPhotoStore(crashReporter: CrashReporter): PhotoStore {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  const getFile = (fileName: string): File => new File(directory, fileName);

  async function compressPhoto(uri: string, quality: number): Promise<File> {
    const file = await resizePhoto(uri, quality);
    if (file.size <= MAX_PHOTO_BYTES || quality <= MIN_QUALITY) {
      return file;
    }
    deleteTemporaryEntry(file, crashReporter);
    return compressPhoto(uri, quality - QUALITY_STEP);
  }

  return {
    async savePhoto(captureUri) {
      const fileName = `${createUuid()}.jpg`;
      const compressedFile = await compressPhoto(captureUri, INITIAL_QUALITY);
      directory.create({ idempotent: true });
      await compressedFile.move(getFile(fileName));
      deleteTemporaryEntry(new File(captureUri), crashReporter);
      return fileName;
    },
    getPhotoUri: fileName => getFile(fileName).uri,
    hasPhoto: fileName => runAsync(() => getFile(fileName).exists),
    deletePhoto: fileName =>
      runAsync(() => {
        const file = getFile(fileName);
        if (file.exists) {
          file.delete();
        }
      }),
    listPhotos: () =>
      runAsync(() =>
        directory.exists ? directory.list().map(file => file.name) : [],
      ),
    createUploadPart: fileName => ({
      uri: getFile(fileName).uri,
      name: fileName,
      type: 'image/jpeg',
    }),
  };
}
