import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Returns the inbox directory, which may not exist yet. Each shared file is
   * alone in a subdirectory, whose name sorts by arrival.
   */
  getInboxPath(): Promise<string>;
  /** Starts `onInboxChange`. Repeated calls have no effect. */
  startObserving(): void;
  readonly onInboxChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeShareIntake');
