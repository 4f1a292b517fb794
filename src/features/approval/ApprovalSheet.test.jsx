import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithProviders } from '../../../jest/render';
import { Text } from '../../components';
import { ApiError } from '../../services/api';
import { ApprovalSheet } from './ApprovalSheet';

async function renderSheet({ readCredential = async () => 'credential', onApprove = jest.fn() }) {
  const biometrics = { getKind: async () => 'face', readCredential };
  const session = {
    session: { biometric_enabled: true },
    hasBiometricCredential: true,
    forgetBiometricCredential: jest.fn(),
  };
  renderWithProviders(
    <ApprovalSheet isVisible confirmLabel="Pay" onApprove={onApprove}>
      <Text>Summary</Text>
    </ApprovalSheet>,
    { adapters: { biometrics }, session },
  );
  await waitFor(() => expect(screen.UNSAFE_getByProps({ label: 'Pay' }).props.icon).toBeDefined());
  return onApprove;
}

const pressPay = () => fireEvent.press(screen.getByRole('button', { name: 'Pay' }));

test('approves once with the credential after two taps in one frame', async () => {
  const onApprove = await renderSheet({});

  await act(async () => {
    pressPay();
    pressPay();
  });

  expect(onApprove.mock.calls).toEqual([[{ biometric_credential: 'credential' }]]);
});

test.each([
  ['is cancelled', () => Promise.reject(new Error('cancelled'))],
  ['finds no credential', async () => null],
])('asks for the passcode when the prompt %s', async (description, readCredential) => {
  const onApprove = await renderSheet({ readCredential });

  await act(async () => pressPay());

  expect(screen.getByText('Enter your passcode')).toBeOnTheScreen();
  expect(onApprove).not.toHaveBeenCalled();
});

test('asks for the passcode when the server refuses the credential', async () => {
  const refusal = new ApiError(403, { code: 'invalid_biometric_credential' });
  await renderSheet({ onApprove: jest.fn().mockRejectedValue(refusal) });

  await act(async () => pressPay());

  expect(screen.getByText('Enter your passcode this time.')).toBeOnTheScreen();
});
