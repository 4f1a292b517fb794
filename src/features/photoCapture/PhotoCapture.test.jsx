import { act, fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

import { renderWithProviders } from '../../../jest/render';
import { StackNavigator } from '../../navigation/StackNavigator';
import { PhotoCapture } from './PhotoCapture';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const CameraPreview = () => null;

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

function renderCapture({ photoKind = 'id_front', permission = 'granted' } = {}) {
  const camera = { CameraPreview, getPermission: jest.fn(async () => permission) };
  const photos = {
    pickPhoto: async () => 'file:///picked.heic',
    preparePhoto: jest.fn(async () => 'file:///prepared.jpg'),
    deletePreparedPhotos: jest.fn(),
  };
  const Capture = () => <PhotoCapture photoKind={photoKind} upload={{ reset: jest.fn() }} />;
  renderWithProviders(<StackNavigator routes={{ Capture }} />, { adapters: { camera, photos } });
  return { camera, photos };
}

test('offers no gallery for a selfie', async () => {
  renderCapture({ photoKind: 'selfie' });

  await screen.findByRole('button', { name: 'Take photo' });

  expect(screen.queryByRole('button', { name: 'Choose from gallery' })).toBeNull();
});

test('turns the torch on', async () => {
  renderCapture();

  await pressButton('Turn the torch on');

  expect(screen.UNSAFE_getByType(CameraPreview).props.isTorchOn).toBe(true);
});

test('opens Settings after a denial', async () => {
  renderCapture({ permission: 'denied' });

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalled();
});

test('shows the camera when the user returns with the permission', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const { camera } = renderCapture({ permission: 'denied' });
  await screen.findByText('Camera access is off');
  camera.getPermission.mockResolvedValue('granted');

  await act(async () => addEventListener.mock.lastCall[1]('active'));

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('explains a camera that does not start', async () => {
  renderCapture();
  await screen.findByRole('button', { name: 'Take photo' });

  act(() => screen.UNSAFE_getByType(CameraPreview).props.onError());

  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
});

test('explains a gallery file that cannot be opened', async () => {
  const { photos } = renderCapture();
  photos.preparePhoto.mockRejectedValue(new Error('Decoding failed'));

  await pressButton('Choose from gallery');

  expect(await screen.findByText(/We couldn’t open that photo/)).toBeOnTheScreen();
});

test('deletes the photo on a retake', async () => {
  const { photos } = renderCapture();
  await pressButton('Choose from gallery');

  await pressButton('Retake');

  expect(photos.deletePreparedPhotos).toHaveBeenCalled();
});

test('deletes the photo when the screen closes', async () => {
  const { photos } = renderCapture();
  await pressButton('Choose from gallery');
  await screen.findByRole('button', { name: 'Use this photo' });

  screen.unmount();

  expect(photos.deletePreparedPhotos).toHaveBeenCalled();
});
