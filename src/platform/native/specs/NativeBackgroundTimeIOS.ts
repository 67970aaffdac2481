import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** @public Codegen reads this interface; BackgroundTimeModule.mm implements it. */
export interface Spec extends TurboModule {
  /** Postpones suspension for as long as iOS allows, about 30 s. */
  extendBackgroundTime(): void;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('BackgroundTimeIOS');
