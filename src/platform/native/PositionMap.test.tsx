import {render, screen} from '@testing-library/react-native';
import {PositionMap} from './PositionMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

const renderMap = position =>
  render(
    <PositionMap
      position={position}
      markerColor="red"
      accessibilityLabel="Map"
    />,
  );
const getProps = type => screen.UNSAFE_getByType(type).props;

test('draws the pin and fits the accuracy circle in a labelled map', () => {
  renderMap({lat: 60, lng: 10, accuracyM: 2783});
  expect(screen.getByLabelText('Map')).toBeOnTheScreen();
  expect(getProps('Marker').coordinate).toEqual({latitude: 60, longitude: 10});
  expect(getProps('Circle').radius).toBe(2783);
  expect(getProps('MapView').region).toMatchObject({
    latitudeDelta: expect.closeTo(0.1),
    longitudeDelta: expect.closeTo(0.2),
  });
});

test('keeps the region within the globe', () => {
  renderMap({lat: 90, lng: 0, accuracyM: 1e8});
  expect(getProps('MapView').region).toMatchObject({
    latitudeDelta: 90,
    longitudeDelta: 180,
  });
});
