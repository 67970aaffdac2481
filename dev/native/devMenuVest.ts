import {DevSettings} from 'react-native';
import {systemClock} from '../../domain/clock';
import {SECOND_MS} from '../../domain/time';
import NativeBackgroundTimeIOS from '../../src/platform/native/specs/NativeBackgroundTimeIOS';
import {createFakeVest, type FakeVest} from '../standIns/fakeVest';

const FALL_DELAY_S = 15;

/** A fake vest that React Native's developer menu controls. */
export function createDevMenuVest(): FakeVest {
  const vest = createFakeVest(systemClock);
  // Sequence numbers restart with the app, so a reused bootCount would make a
  // new fall a duplicate of an earlier one.
  vest.state.setState({
    bootCount: Math.floor(systemClock.getTime() / SECOND_MS),
  });

  DevSettings.addMenuItem('Fall now', vest.simulateFall);
  DevSettings.addMenuItem(`Fall in ${FALL_DELAY_S} s`, () => {
    // No Bluetooth frame wakes a locked iPhone here.
    NativeBackgroundTimeIOS?.extendBackgroundTime();
    systemClock.scheduleTimeout(vest.simulateFall, FALL_DELAY_S * SECOND_MS);
  });
  return vest;
}
