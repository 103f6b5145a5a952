import { fireEvent, render, screen } from '@testing-library/react-native';
import DeviceMap from '../../../src/services/device/DeviceMap';

const mockAnimateCamera = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
    return <View testID="map" {...props} />;
  }
  const Marker = (props) => <View testID="marker" {...props} />;
  return { __esModule: true, default: MapView, Marker, PROVIDER_GOOGLE: 'google' };
});

const PROPS = { pin: { lat: 45, lng: 5 }, pinColor: '#203C96', isDark: false };

it('follows a moved pin without changing the zoom', () => {
  render(<DeviceMap {...PROPS} />);
  fireEvent(screen.getByTestId('map'), 'mapReady');

  screen.rerender(<DeviceMap {...PROPS} pin={{ lat: 46, lng: 6 }} />);

  expect(mockAnimateCamera).toHaveBeenLastCalledWith({ center: { latitude: 46, longitude: 6 } });
  expect(screen.getByTestId('map').props.region).toBeUndefined();
});

it.each([
  ['map', 'press'],
  ['map', 'poiClick'],
  ['marker', 'dragEnd'],
])('moves the pin on the %s’s %s', (testId, eventName) => {
  const onPinChange = jest.fn();
  render(<DeviceMap {...PROPS} onPinChange={onPinChange} />);

  const coordinate = { latitude: 46, longitude: 6 };
  fireEvent(screen.getByTestId(testId), eventName, { nativeEvent: { coordinate } });

  expect(onPinChange).toHaveBeenCalledWith({ lat: 46, lng: 6 });
});
