import { render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';

import { camera } from './camera';

jest.mock('expo-camera', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class CameraView extends Component {
    takePictureAsync = async () => ({ uri: 'file:///cache/capture.jpg' });
    render = () => <View testID="camera" {...this.props} />;
  }
  return { CameraView, Camera: { getCameraPermissionsAsync: jest.fn() } };
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reports permission %j as %s', async (response, expected) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await camera.getPermission()).toBe(expected);
});

test.each([
  ['selfie', 'front'],
  ['id_front', 'back'],
])('takes the %s photo with the %s camera', (photoKind, expected) => {
  render(<camera.CameraPreview photoKind={photoKind} />);

  expect(screen.getByTestId('camera')).toHaveProp('facing', expected);
});

test('returns the URI of the photo', async () => {
  const ref = createRef();
  render(<camera.CameraPreview ref={ref} photoKind="selfie" />);

  expect(await ref.current.takePhoto()).toBe('file:///cache/capture.jpg');
});
