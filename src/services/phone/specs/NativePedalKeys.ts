import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

// Mirrors KeyPress in ../../pedals.ts, because codegen cannot resolve imported types.
type NativeKeyPress = { key: string; isRepeat: boolean; timeMs: number };

export interface Spec extends TurboModule {
  setCaptureEnabled(isEnabled: boolean): void;
  readonly onKeyPress: CodegenTypes.EventEmitter<NativeKeyPress>;
}

export default TurboModuleRegistry.get<Spec>('PedalKeys');
