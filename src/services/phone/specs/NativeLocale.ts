import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Returns an ICU identifier on iOS, such as "en_US@rg=gbzzzz", and a BCP 47
   * tag on Android. Hermes' `Intl` drops the `rg` region override on iOS.
   */
  getIdentifier(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeLocale');
