import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Atomically stores `json`, a serialized `WidgetSnapshot`, and redraws every
   * widget.
   */
  publishSnapshot(json: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWidget');
