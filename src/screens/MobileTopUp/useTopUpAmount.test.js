import { act, renderHook } from '@testing-library/react-native';

import { useTopUpAmount } from './useTopUpAmount';

const buildProps = (phone, lastAmountMinor) => ({
  phone,
  number: { phone, last_amount_minor: lastAmountMinor },
});
const renderAmount = (initialProps) => renderHook(useTopUpAmount, { initialProps });

test('prefills the last amount of the number', async () => {
  const { result } = await renderAmount(buildProps('+994501234567', 500));

  expect(result.current.amountMinor).toBe(500);
});

test('prefers the amount of a repeated top-up to the last one', async () => {
  const props = { ...buildProps('+994501234567', 500), initialAmountMinor: 300 };

  const { result } = await renderAmount(props);

  expect(result.current.amountMinor).toBe(300);
});

test('replaces a prefilled amount with the first digit', async () => {
  const { result } = await renderAmount(buildProps('+994501234567', 500));

  await act(() => result.current.pressKey('7'));

  expect(result.current.amountMinor).toBe(700);
});

test('switches to the last amount of another number', async () => {
  const { result, rerender } = await renderAmount(buildProps('+994501234567', 500));
  await act(() => result.current.setAmountMinor(2000));

  await rerender(buildProps('+994551234567', 1000));

  expect(result.current.amountMinor).toBe(1000);
});

test('keeps a confirmed amount when a monthly top-up changes the last one', async () => {
  const { result, rerender } = await renderAmount(buildProps('+994501234567', 500));
  await act(() => result.current.keepAmount());

  await rerender(buildProps('+994501234567', 1000));

  expect(result.current.amountMinor).toBe(500);
});
