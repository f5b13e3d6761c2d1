import { createFakeJpeg } from '@dev/fakes/fake-photo-services';
import { Directory, File, Paths } from 'expo-file-system';
import { phonePhotoFiles } from './phone-photo-files';

// These tests run on expo-file-system's own in-memory mock, which only the native presets load.

function writeCacheFile(directoryName: string, label: string): File {
  const file = new File(Paths.cache, directoryName, `${label}.jpg`);
  file.create({ intermediates: true, overwrite: true });
  file.write(createFakeJpeg(label));
  return file;
}

afterEach(() => jest.restoreAllMocks());

it('moves a temporary file into the account’s directory', async () => {
  const directory = phonePhotoFiles.openDirectory('moving-owner');
  const temporaryFile = writeCacheFile('ImageManipulator', 'troffer');

  await directory.addFile(temporaryFile.uri, 'photo.jpg');

  expect(await phonePhotoFiles.readBytes((await directory.findUri('photo.jpg'))!)).toEqual(createFakeJpeg('troffer'));
  expect(temporaryFile.exists).toBe(false);
});

it('keeps the files of two accounts apart', async () => {
  await phonePhotoFiles.openDirectory('first-owner').addFile(writeCacheFile('Camera', 'first').uri, 'photo.jpg');

  expect(await phonePhotoFiles.openDirectory('first-owner').listFileNames()).toEqual(['photo.jpg']);
  expect(await phonePhotoFiles.openDirectory('second-owner').listFileNames()).toEqual([]);
});

it('removes a file, and succeeds when it is already gone', async () => {
  const directory = phonePhotoFiles.openDirectory('removing-owner');
  await directory.addFile(writeCacheFile('Camera', 'removed').uri, 'photo.jpg');

  await directory.removeFile('photo.jpg');
  await directory.removeFile('photo.jpg');

  expect(await directory.findUri('photo.jpg')).toBeNull();
});

it('leaves no partial file after a failed download', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    destination.create();
    throw new Error('connection reset');
  });

  await expect(phonePhotoFiles.downloadTemporaryFile('https://example.com/photo.jpg', new AbortController().signal)).rejects.toThrow('connection reset');

  expect(new Directory(Paths.cache, 'PhotoDownloads').list()).toEqual([]);
});

it('removes only the temporary photo files that are more than an hour old', async () => {
  const otherCacheFile = writeCacheFile('Exports', 'other');
  const staleFile = writeCacheFile('ImagePicker', 'stale');
  const recentFile = writeCacheFile('ImagePicker', 'recent');
  jest.spyOn(Date, 'now').mockReturnValue(recentFile.lastModified! + 60 * 60_000);

  await phonePhotoFiles.removeStaleTemporaryFiles();

  expect([otherCacheFile, staleFile, recentFile].map(file => file.exists)).toEqual([true, false, true]);
});
