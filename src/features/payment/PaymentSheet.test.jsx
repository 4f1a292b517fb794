import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithProviders } from '../../../jest/render';
import { ApiError } from '../../services/api';
import { PaymentSheet } from './PaymentSheet';

function renderSheet(sendPayment) {
  const onSubmitted = jest.fn();
  renderWithProviders(
    <PaymentSheet
      isVisible
      requiresApproval={false}
      title="Top up"
      identity={['topup']}
      amountMinor={1000}
      sendPayment={sendPayment}
      onSubmitted={onSubmitted}
      onClose={jest.fn()}
    />,
  );
  return { onSubmitted, payButton: screen.getByRole('button', { name: 'Pay 10.00 ₼' }) };
}

test('sends one payment for two taps in one frame', async () => {
  const sendPayment = jest.fn().mockResolvedValue({ id: 'transaction-1' });
  const { onSubmitted, payButton } = renderSheet(sendPayment);

  act(() => {
    fireEvent.press(payButton);
    fireEvent.press(payButton);
  });

  await waitFor(() => expect(onSubmitted).toHaveBeenCalled());
  expect(sendPayment).toHaveBeenCalledTimes(1);
});

test('shows the reason of a refusal', async () => {
  const { payButton } = renderSheet(
    jest.fn().mockRejectedValue(new ApiError(422, { code: 'card_frozen' })),
  );

  fireEvent.press(payButton);

  expect(await screen.findByText('Card is frozen')).toBeOnTheScreen();
});
