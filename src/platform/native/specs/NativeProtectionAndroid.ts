import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** @public Codegen reads this interface; ProtectionModule.kt implements it. */
export interface Spec extends TurboModule {
  /** Rejects when Android forbids starting a service from the background. */
  startService(
    title: string,
    body: string,
    usesBluetooth: boolean,
    usesLocation: boolean,
  ): Promise<void>;
  /** Lets the service stop with its headless task, and stay stopped on boot. */
  disableService(): Promise<void>;
  requestBatteryExemption(): Promise<void>;
  openApp(): void;
  closeLockScreenAlarm(): void;
  hasMapsApiKey(): boolean;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('ProtectionAndroid');
