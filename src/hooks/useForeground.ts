import useAppState from 'react-native-appstate-hook';

export function useForeground(listener: () => void): void {
  // The library's onForeground compares the status with a shadowed variable.
  useAppState({
    onChange: status => {
      if (status === 'active') {
        listener();
      }
    },
  });
}
