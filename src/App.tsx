import type {ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ToastHost} from './components/ToastHost';
import {RuntimeContext} from './hooks/useRuntime';
import type {Runtime} from './managers/runtime';
import {RootNavigator} from './navigation/RootNavigator';
import {CrashScreen} from './screens/Crash/CrashScreen';
import {FontScaleContext} from './theme/layout';

export function App({runtime}: {runtime: Runtime}): ReactNode {
  const {useFontScale, logError} = runtime.platform;
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <I18nextProvider i18n={runtime.i18n}>
          <FontScaleContext value={useFontScale()}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              {/* An uncaught render error would end the process and its managers. */}
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={error => logError('render failed', error)}>
                <RootNavigator />
              </ErrorBoundary>
              <ToastHost />
            </SafeAreaProvider>
          </FontScaleContext>
        </I18nextProvider>
      </Provider>
    </RuntimeContext>
  );
}
