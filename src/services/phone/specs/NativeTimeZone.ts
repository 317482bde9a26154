import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Synchronously makes `Date` read the system time zone again. */
  resetCache(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeTimeZone');
