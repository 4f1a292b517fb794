import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../jest/render';
import { SmsCodeForm } from './SmsCodeForm';

const SENT_CODE = { phone: '+994501234567', resendAtMs: 0 };

test.each(['048291', '048 291'])('submits %j once, with its zero', async (text) => {
  const verifyCode = jest.fn();
  renderWithProviders(<SmsCodeForm sentCode={SENT_CODE} verifyCode={verifyCode} />);

  await act(async () => {
    fireEvent.changeText(screen.getByLabelText('SMS code'), text);
    fireEvent.changeText(screen.getByLabelText('SMS code'), text);
  });

  expect(verifyCode.mock.calls.map(([code]) => code)).toEqual(['048291']);
});
