import { useImperativeHandle } from 'react';

import { getDeviceSetting } from '../deviceSettings';
import { getSceneUri } from './cameraScenes';

// Switches: `cameraPermission` is the current status, `cameraPermissionAnswer` the answer to the
// system's question, and `isCameraBroken` makes the preview fail.
const PERMISSION_KEY = 'device.cameraPermission';

function CameraPreview({ ref, photoKind, isTorchOn, onReady, onError }) {
  const sceneUri = getSceneUri(photoKind);
  useImperativeHandle(ref, () => ({ takePhoto: async () => sceneUri }));
  return (
    <img
      alt=""
      src={sceneUri}
      onLoad={getDeviceSetting('isCameraBroken', false) ? onError : onReady}
      style={{ height: '100%', objectFit: 'cover', filter: `brightness(${isTorchOn ? 1 : 0.9})` }}
    />
  );
}

export const camera = {
  CameraPreview,
  getPermission: async () =>
    getDeviceSetting('cameraPermission', localStorage.getItem(PERMISSION_KEY) ?? 'undetermined'),
  async requestPermission() {
    const status = getDeviceSetting('cameraPermissionAnswer', 'granted');
    localStorage.setItem(PERMISSION_KEY, status);
    return status;
  },
};
