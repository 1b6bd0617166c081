// The native half of @react-native-async-storage/async-storage: NativeAsyncStorage.ts.
import { registerNativeModule } from './registerNativeModule';

const values = new Map<string, string>();

const nativeModule = {
  async getValues(databaseName: string, keys: string[]) {
    return keys
      .map(key => ({ key, value: values.get(`${databaseName}/${key}`) }))
      .filter(entry => entry.value !== undefined);
  },

  async setValues(databaseName: string, entries: { key: string; value: string }[]) {
    entries.forEach(({ key, value }) => values.set(`${databaseName}/${key}`, value));
    return entries;
  },
};

export const fakeAsyncStorage = { nativeModule };

registerNativeModule('RNAsyncStorage', nativeModule);
beforeEach(() => values.clear());
