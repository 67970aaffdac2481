import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {TEST_ALARM} from '../../../../test/support/notifyKit';
import native from '../specs/NativeProtectionAndroid';
import {removeAlarm, upsertAlarm} from './activeAlarms';
import {LockScreenAlarm} from './LockScreenAlarm';
import {onPress} from './presses';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../specs/NativeProtectionAndroid', () => ({
  openApp: jest.fn(),
  closeLockScreenAlarm: jest.fn(),
}));

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
const pressListener = jest.fn();
onPress(pressListener);

beforeEach(() => {
  jest.clearAllMocks();
  upsertAlarm(TEST_ALARM);
  render(<LockScreenAlarm openLabel="Open Vestline" />);
});

test('reports a button as an action, without opening the app', () => {
  fireEvent.press(screen.getByRole('button', {name: 'Send help now'}));
  expect(pressListener.mock.calls).toEqual([
    [{target: TEST_ALARM.target, actionId: 'sendAlert'}],
  ]);
  expect(native.openApp).not.toHaveBeenCalled();
});

test('counts as a press only when the user opens the app', () => {
  expect(pressListener).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', {name: /Open Vestline/}));
  expect(pressListener.mock.calls).toEqual([[{target: TEST_ALARM.target}]]);
  expect(native.openApp).toHaveBeenCalled();
});

test('consumes the Back button', () => {
  const [, handleBackPress] = addBackListener.mock.lastCall;
  expect(handleBackPress()).toBe(true);
});

test('shows every alarm, and closes when the last one ends', () => {
  act(() => upsertAlarm({...TEST_ALARM, id: 'alert-2'}));
  expect(screen.getAllByRole('heading')).toHaveLength(2);
  act(() => removeAlarm('alert-2'));
  expect(native.closeLockScreenAlarm).not.toHaveBeenCalled();
  act(() => removeAlarm(TEST_ALARM.id));
  expect(native.closeLockScreenAlarm).toHaveBeenCalled();
});
