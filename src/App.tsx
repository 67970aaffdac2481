import type {ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import type {Runtime} from './managers/runtime';

export function App({runtime}: {runtime: Runtime}): ReactNode {
  return (
    <Provider store={runtime.store}>
      <I18nextProvider i18n={runtime.i18n}>
        <SafeAreaProvider />
      </I18nextProvider>
    </Provider>
  );
}
