const MAX_SIDE_PIXELS = 2000;

function pickPhoto() {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.onchange = () => resolve(URL.createObjectURL(input.files[0]));
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function preparePhoto(sourceUri) {
  const image = Object.assign(new Image(), { src: sourceUri });
  await image.decode();
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(image.width, image.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: image.width * scale,
    height: image.height * scale,
  });
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg');
}

async function uploadPhoto(uri, { url, headers, signal, onProgress }) {
  const body = await (await fetch(uri)).blob();
  const request = new XMLHttpRequest();
  request.open('PUT', url);
  Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
  request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
  signal.onabort = () => request.abort();
  return new Promise((resolve, reject) => {
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = reject;
    request.onabort = reject;
    request.send(body);
  });
}

// A data URI leaves no file to delete.
export const photos = { pickPhoto, preparePhoto, uploadPhoto, deletePreparedPhotos: () => {} };
