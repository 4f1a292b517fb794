import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

/** Returns 'granted', 'undetermined' while the system can still ask, or 'denied'. */
function toPermissionStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Fills its parent. `ref.takePhoto()` resolves to the URI of a temporary file. */
function CameraPreview({ ref, photoKind, isTorchOn, onReady, onError }) {
  const viewRef = useRef(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => (await viewRef.current.takePictureAsync({ shutterSound: false })).uri,
  }));
  return (
    <CameraView
      ref={viewRef}
      facing={photoKind === 'selfie' ? 'front' : 'back'}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera = {
  CameraPreview,
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
};
