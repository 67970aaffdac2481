export interface BackgroundServiceOptions {
  /** Text of the persistent notification. */
  title: string;
  body: string;
  usesBluetooth: boolean;
  usesLocation: boolean;
}

/** Keeps JavaScript running with no screen: Android's foreground service. */
export interface BackgroundService {
  /** Starts or updates the service, which then restarts after boot and update. */
  startService: (options: BackgroundServiceOptions) => Promise<void>;
  stopService: () => Promise<void>;
}
