import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../jest/render';
import { ApiError } from '../../services/api';
import { NewPasscodeForm } from './NewPasscodeForm';

function renderForm(onSubmit = jest.fn()) {
  renderWithProviders(
    <NewPasscodeForm title="New passcode" currentPasscode="739104" onSubmit={onSubmit} />,
  );
  return onSubmit;
}

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function enterPasscode(passcode) {
  for (const digit of passcode) await pressButton(digit);
}

test.each([
  ['654321', /Digits in a row/],
  ['121212', /Repeating digits/],
  ['739104', /your current passcode/],
])('says why %s is refused', async (passcode, expectedText) => {
  renderForm();

  await enterPasscode(passcode);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('submits nothing after a mismatch', async () => {
  const onSubmit = renderForm();

  await enterPasscode('482915');
  await enterPasscode('482916');

  expect(screen.getByText(/didn’t match/)).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('retries after a network error with no retyping', async () => {
  const networkError = new ApiError(0, { code: 'network_error' });
  const onSubmit = renderForm(jest.fn().mockRejectedValueOnce(networkError));
  await enterPasscode('482915');
  await enterPasscode('482915');

  await pressButton('Retry');

  expect(onSubmit.mock.calls).toEqual([['482915'], ['482915']]);
});
