import { NativeModules } from 'react-native';

/**
 * Makes `TurboModuleRegistry.get(name)` return `nativeModule`. A library resolves its native module
 * while it loads, so a test must import the fake before the code under test.
 */
export function registerNativeModule(name: string, nativeModule: object) {
  NativeModules[name] = nativeModule;
}
