import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const MAX_SIDE_PIXELS = 2000;
const JPEG_QUALITY = 0.85;

const getPhotoDirectory = () => new Directory(Paths.cache, 'identity-photos');

/** Returns the URI of a temporary copy, or null if the user cancels. It needs no permission. */
async function pickPhoto() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return canceled ? null : assets[0].uri;
}

async function renderResizedImage(uri) {
  // Loading applies the EXIF orientation, so `width` and `height` are those of the upright image.
  const image = await ImageManipulator.manipulate(uri).renderAsync();
  if (Math.max(image.width, image.height) <= MAX_SIDE_PIXELS) return image;
  const longerSide = image.width > image.height ? 'width' : 'height';
  return ImageManipulator.manipulate(image)
    .resize({ [longerSide]: MAX_SIDE_PIXELS })
    .renderAsync();
}

/** Replaces the temporary file `sourceUri` with an upright, resized JPEG, and returns its URI. */
async function preparePhoto(sourceUri) {
  try {
    const image = await renderResizedImage(sourceUri);
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const directory = getPhotoDirectory();
    directory.create({ idempotent: true });
    const file = new File(uri);
    await file.move(directory);
    return file.uri;
  } finally {
    new File(sourceUri).delete();
  }
}

/** Sends the file as the body of a PUT. `onProgress` gets 0 to 1. Resolves to `{ status, body }`. */
function uploadPhoto(uri, { url, headers, signal, onProgress }) {
  return new File(uri).upload(url, {
    httpMethod: 'PUT',
    headers,
    signal,
    // A background session waits for a connection instead of failing.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
}

/** Deletes every prepared photo, also one that a killed app left behind. */
function deletePreparedPhotos() {
  const directory = getPhotoDirectory();
  if (directory.exists) directory.delete();
}

export const photos = { pickPhoto, preparePhoto, uploadPhoto, deletePreparedPhotos };
