import { fireEvent, render, screen } from '@testing-library/react-native';

import { webView } from './webView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderPage() {
  const handlers = { onLoad: jest.fn(), onError: jest.fn() };
  render(<webView.Page url="https://bank.example/3ds" title="Bank" {...handlers} />);
  return { page: screen.getByLabelText('Bank'), ...handlers };
}

test('opens the address without keeping cookies', () => {
  const { page } = renderPage();

  expect(page.props).toMatchObject({
    source: { uri: 'https://bank.example/3ds' },
    incognito: true,
  });
});

test('reports a loaded page', () => {
  const { page, onLoad } = renderPage();

  fireEvent(page, 'load');

  expect(onLoad).toHaveBeenCalledTimes(1);
});

test.each(['error', 'httpError'])('reports the %s event as an error', (eventName) => {
  const { page, onError } = renderPage();

  fireEvent(page, eventName);

  expect(onError).toHaveBeenCalledTimes(1);
});
