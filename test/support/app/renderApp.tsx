import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState, BackHandler} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../../../src/App';

const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

let clock, appStateListeners, backListeners;

/** Returns the listeners that are subscribed to `nativeEmitter`, oldest first. */
function captureListeners(nativeEmitter) {
  const listeners = new Set();
  jest
    .spyOn(nativeEmitter, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  return listeners;
}

beforeEach(() => {
  // Animations, toasts and lists use the global timers, not the injected clock.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  jest.clearAllMocks();
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
  appStateListeners = captureListeners(AppState);
  backListeners = captureListeners(BackHandler);
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

/** Runs `action`, advances the time by `elapsedMs`, and renders the result. */
export async function runAction(action, elapsedMs = 0) {
  await act(async () => {
    await action();
    await clock.advanceTime(elapsedMs);
    jest.advanceTimersByTime(elapsedMs);
  });
}

export function advanceTime(elapsedMs) {
  return runAction(() => undefined, elapsedMs);
}

/** Mounts the screens on an app that `startScenario` has started. */
export async function renderApp({runtime}) {
  ({clock} = runtime);
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App runtime={runtime} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
}

/** Returns the accessible names of the visible elements with `role`, in order. */
export function listControlNames(role = 'button') {
  return screen.queryAllByRole(role).map(({props}) => props.accessibilityLabel);
}

/** `label` is the accessible name, with or without its trailing parts. */
export async function pressControl(role, label) {
  const controls = screen
    .queryAllByRole(role)
    .filter(({props}) =>
      `${props.accessibilityLabel},`.startsWith(`${label},`),
    );
  if (controls.length !== 1) {
    throw new Error(
      `expected one ${role} with label ${label} among: ${listControlNames(role).join(' | ')}`,
    );
  }
  fireEvent.press(controls[0]);
  await advanceTime(0);
}

export async function pressButtons(...labels) {
  for (const label of labels) {
    await pressControl('button', label);
  }
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime(0);
  }
}

/** Android calls the newest listener first, and stops at one that returns true. */
export function pressHardwareBack() {
  return runAction(() =>
    [...backListeners].reverse().some(listener => listener()),
  );
}

export function returnToForeground() {
  return runAction(() =>
    appStateListeners.forEach(listener => listener('active')),
  );
}

/** Queries skip hidden elements, such as the screens below the current one. */
export function expectText(text) {
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

export function expectNoText(text) {
  expect(screen.queryAllByText(text).length).toBe(0);
}

export function getLastSystemCall({phone}) {
  return phone.activity.getState().systemCalls.at(-1);
}
