import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider } from './contexts/AppearanceProvider';
import { LibraryProvider } from './contexts/LibraryContext';
import { ServicesContext } from './contexts/ServicesContext';
import { SettingsProvider } from './contexts/SettingsContext';
import { ToastProvider } from './contexts/ToastContext';
import { TranslationProvider } from './contexts/TranslationContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <SettingsProvider>
            <AppearanceProvider>
              <TranslationProvider>
                <LibraryProvider>
                  <ToastProvider>
                    <RootNavigator />
                  </ToastProvider>
                </LibraryProvider>
              </TranslationProvider>
            </AppearanceProvider>
          </SettingsProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
