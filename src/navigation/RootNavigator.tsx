import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { DialogProvider } from '../components/dialogs/DialogProvider';
import { useLibrary } from '../contexts/LibraryContext';
import { useServices } from '../contexts/ServicesContext';
import { AddSongsScreen } from '../screens/addSongs/AddSongsScreen';
import { ErrorBoundary } from '../screens/errors/ErrorBoundary';
import { LibraryErrorScreen } from '../screens/errors/LibraryErrorScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { PlayScreen } from '../screens/play/PlayScreen';
import { PlayThemeProvider } from '../screens/play/PlayThemeProvider';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { SessionSummaryScreen } from '../screens/sessionSummary/SessionSummaryScreen';
import { SetlistDetailScreen } from '../screens/setlistDetail/SetlistDetailScreen';
import { SetlistEditorScreen } from '../screens/setlistEditor/SetlistEditorScreen';
import { SetlistsScreen } from '../screens/setlists/SetlistsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SongEditorScreen } from '../screens/songEditor/SongEditorScreen';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <DialogProvider>{children}</DialogProvider>;
}

function renderPlayLayout(props: PropsWithChildren): ReactElement {
  return <PlayThemeProvider>{renderScreenLayout(props)}</PlayThemeProvider>;
}

export function RootNavigator(): ReactElement {
  const { device } = useServices();
  const { state, markUnreadable } = useLibrary();
  const theme = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';

  useEffect(() => {
    device.hideSplashScreen();
  }, [device]);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: theme.colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: theme.page },
    }),
    [theme],
  );

  return (
    <ErrorBoundary key={state.status} onDatabaseError={markUnreadable}>
      <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation }}
          screenLayout={renderScreenLayout}
        >
          {state.status === 'open' ? (
            <>
              <Stack.Screen name="Setlists" component={SetlistsScreen} />
              <Stack.Screen name="SetlistDetail" component={SetlistDetailScreen} />
              <Stack.Screen name="SongEditor" component={SongEditorScreen} />
              <Stack.Screen name="AddSongs" component={AddSongsScreen} />
              <Stack.Screen
                name="Play"
                component={PlayScreen}
                layout={renderPlayLayout}
                options={{ gestureEnabled: false }}
              />
              <Stack.Screen name="SessionSummary" component={SessionSummaryScreen} />
              <Stack.Screen name="Progress" component={ProgressScreen} />
              <Stack.Screen name="Import" component={ImportScreen} />
              <Stack.Screen name="Export" component={ExportScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="Help" component={HelpScreen} />
              {/* Full screen, because KeyboardAvoidingView miscalculates inside an iOS sheet. */}
              <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
                <Stack.Screen name="SetlistEditor" component={SetlistEditorScreen} />
              </Stack.Group>
            </>
          ) : (
            <Stack.Screen name="LibraryError" component={LibraryErrorScreen} />
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </ErrorBoundary>
  );
}
