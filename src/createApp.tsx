import type {ComponentType, ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {systemClock} from '../domain/clock';
import {App} from './App';
import {startRuntime, type Runtime} from './managers/runtime';
import type {Platform} from './platform';
import {createNetwork} from './services/network';

interface AppOptions {
  platform: Platform;
  apiUrl: string;
}

/** Starts the runtime at once: a headless launch never mounts `Root`. */
export function createApp({platform, apiUrl}: AppOptions): {
  Root: ComponentType;
  runtime: Runtime;
} {
  const runtime = startRuntime({
    platform,
    network: createNetwork(apiUrl),
    clock: systemClock,
  });
  const Root = (): ReactNode => (
    <GestureHandlerRootView>
      <App runtime={runtime} />
    </GestureHandlerRootView>
  );
  return {Root, runtime};
}
