import { act, screen } from '@testing-library/react-native';
import { AppState, Modal } from 'react-native';

import { renderWithProviders } from '../../jest/render';
import { Sheet } from './Sheet';

afterEach(() => {
  AppState.currentState = 'active';
});

test('calls onHidden when iOS reports the dismissal', () => {
  const onHidden = jest.fn();
  renderWithProviders(<Sheet isVisible={false} onHidden={onHidden} />);

  act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());

  expect(onHidden).toHaveBeenCalledTimes(1);
});

test('hides its content from the app switcher', () => {
  AppState.currentState = 'background';

  renderWithProviders(<Sheet isVisible title="New card" />);

  expect(screen.getByText('New card')).not.toBeVisible();
});
