import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../jest/render';
import { Text } from '../../components';
import { ErrorBoundary } from './ErrorBoundary';

const RENDER_ERROR = new Error('render failed');

function renderFailingChild() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Child = jest.fn(() => {
    throw RENDER_ERROR;
  });
  const onError = jest.fn();
  renderWithProviders(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
  );
  return { Child, onError };
}

test('reports a render error', () => {
  const { onError } = renderFailingChild();

  expect(onError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('mounts the app again on Restart', () => {
  const { Child } = renderFailingChild();
  Child.mockImplementation(() => <Text>Home</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
