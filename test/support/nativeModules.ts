/** A native module whose methods resolve with no value. */
export function createNativeModule(methodNames) {
  return Object.fromEntries(
    ['addListener', 'removeListeners', ...methodNames].map(name => [
      name,
      jest.fn(async () => undefined),
    ]),
  );
}

/**
 * Reloads React Native as `os` with fake native modules, so that a library
 * required afterwards runs its own JavaScript, validation included.
 */
export function loadReactNative(os, nativeModules = {}, version = 36) {
  jest.resetModules();
  const reactNative = jest.requireActual('react-native');
  Object.defineProperties(reactNative.Platform, {
    OS: {value: os},
    Version: {value: version},
  });
  Object.assign(reactNative.NativeModules, nativeModules);
  return reactNative;
}
