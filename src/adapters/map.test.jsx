import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { map } from './map';

jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="native-map" {...props} />,
    Marker: (props) => <View {...props} />,
  };
});

const { MapView, Marker } = map;

test.each([
  ['press', 1],
  ['marker-press', 0],
])('a native %s event calls onPress %d times', (action, expectedCount) => {
  const onPress = jest.fn();
  render(<MapView onPress={onPress} />);

  fireEvent(screen.getByTestId('native-map'), 'press', { nativeEvent: { action } });

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});

test('places a marker at its point', () => {
  render(<Marker point={{ lat: 40, lng: 49 }} label="Branch" />);

  expect(screen.getByLabelText('Branch')).toHaveProp('coordinate', { latitude: 40, longitude: 49 });
});

test('stops redrawing a marker once it is drawn', () => {
  render(<Marker point={{ lat: 40, lng: 49 }} label="Branch" />);

  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByLabelText('Branch')).toHaveProp('tracksViewChanges', false);
});
