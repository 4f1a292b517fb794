import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { photos } from './photos';

const SOURCE_URI = 'cache/source.heic';
const mockFileUris = new Set();

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => {
  class MockFile {
    constructor(uri) {
      this.uri = uri;
    }
    async move(directory) {
      this.delete();
      this.uri = `${directory.uri}/photo.jpg`;
      mockFileUris.add(this.uri);
    }
    delete() {
      mockFileUris.delete(this.uri);
    }
  }
  class MockDirectory {
    exists = true;
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    create() {}
    delete() {
      mockFileUris.delete(`${this.uri}/photo.jpg`);
    }
  }
  return { File: MockFile, Directory: MockDirectory, Paths: { cache: 'cache' } };
});

function mockImage(width, height) {
  const image = { width, height, saveAsync: async () => ({ uri: 'cache/rendered.jpg' }) };
  const context = { resize: jest.fn(() => context), renderAsync: jest.fn(async () => image) };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => {
  mockFileUris.clear();
  mockFileUris.add(SOURCE_URI);
});

test.each([
  [4000, 3000, [[{ width: 2000 }]]],
  [3000, 4000, [[{ height: 2000 }]]],
  [2000, 1500, []],
])('resizes a %i by %i photo with %j', async (width, height, expectedCalls) => {
  const context = mockImage(width, height);

  await photos.preparePhoto(SOURCE_URI);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('keeps only the prepared file', async () => {
  mockImage(800, 600);

  const uri = await photos.preparePhoto(SOURCE_URI);

  expect([...mockFileUris]).toEqual([uri]);
});

test('deletes a source that cannot be decoded', async () => {
  mockImage(800, 600).renderAsync.mockRejectedValue(new Error('Decoding failed'));

  await expect(photos.preparePhoto(SOURCE_URI)).rejects.toThrow('Decoding failed');

  expect(mockFileUris.size).toBe(0);
});

test('deletes prepared photos', async () => {
  mockImage(800, 600);
  await photos.preparePhoto(SOURCE_URI);

  photos.deletePreparedPhotos();

  expect(mockFileUris.size).toBe(0);
});

test('returns null when the gallery is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickPhoto()).toBeNull();
});

test('reports upload progress as a fraction', async () => {
  File.prototype.upload = async (url, options) =>
    options.onProgress({ bytesSent: 25, totalBytes: 100 });
  const onProgress = jest.fn();

  await photos.uploadPhoto(SOURCE_URI, { url: 'http://api.test/recovery/selfie', onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});
