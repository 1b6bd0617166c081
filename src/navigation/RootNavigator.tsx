import { DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';
import { useTheme } from 'styled-components/native';

import { DialogProvider } from '../components/dialogs/DialogProvider';
import { useLibrary } from '../contexts/LibraryContext';
import { useServices } from '../contexts/ServicesContext';
import { useAccessibilitySetting } from '../hooks/useAccessibilitySetting';
import { AddSongsScreen } from '../screens/addSongs/AddSongsScreen';
import { ErrorBoundary } from '../screens/errors/ErrorBoundary';
import { LibraryErrorScreen } from '../screens/errors/LibraryErrorScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { PasteListScreen } from '../screens/pasteList/PasteListScreen';
import { PlayScreen } from '../screens/play/PlayScreen';
import { PlayThemeProvider } from '../screens/play/PlayThemeProvider';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { SessionSummaryScreen } from '../screens/sessionSummary/SessionSummaryScreen';
import { SetlistDetailScreen } from '../screens/setlistDetail/SetlistDetailScreen';
import { SetlistEditorScreen } from '../screens/setlistEditor/SetlistEditorScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SongDetailScreen } from '../screens/songDetail/SongDetailScreen';
import { SongEditorScreen } from '../screens/songEditor/SongEditorScreen';
import type { RouteParams } from './routes';
import { StackLayout } from './StackLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RouteParams>();

function renderStackLayout({
  state,
  children,
}: PropsWithChildren<{ state: NavigationState }>): ReactElement {
  return <StackLayout state={state}>{children}</StackLayout>;
}

function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <DialogProvider>{children}</DialogProvider>;
}

function renderPlayLayout(props: PropsWithChildren): ReactElement {
  return <PlayThemeProvider>{renderScreenLayout(props)}</PlayThemeProvider>;
}

/** With `getComponent`, Metro's inline requires evaluate a screen's module when it first opens. */
export function RootNavigator(): ReactElement {
  const { device } = useServices();
  const { state, markUnreadable } = useLibrary();
  const theme = useTheme();
  const animation = useAccessibilitySetting('reduceMotion') ? 'none' : 'default';
  const statusBarStyle = theme.colorScheme === 'dark' ? 'light' : 'dark';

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
      <NavigationContainer theme={navigationTheme}>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation, statusBarStyle }}
          layout={renderStackLayout}
          screenLayout={renderScreenLayout}
        >
          {state.status === 'open' ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="SetlistDetail" getComponent={() => SetlistDetailScreen} />
              <Stack.Screen name="SongDetail" getComponent={() => SongDetailScreen} />
              <Stack.Screen name="SongEditor" getComponent={() => SongEditorScreen} />
              <Stack.Screen name="AddSongs" getComponent={() => AddSongsScreen} />
              <Stack.Screen
                name="Play"
                getComponent={() => PlayScreen}
                layout={renderPlayLayout}
                options={{ gestureEnabled: false }}
              />
              <Stack.Screen name="SessionSummary" getComponent={() => SessionSummaryScreen} />
              <Stack.Screen name="Progress" getComponent={() => ProgressScreen} />
              <Stack.Screen name="Import" getComponent={() => ImportScreen} />
              <Stack.Screen name="PasteList" getComponent={() => PasteListScreen} />
              <Stack.Screen name="Export" getComponent={() => ExportScreen} />
              <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
              <Stack.Screen name="Help" getComponent={() => HelpScreen} />
              {/* Full screen, because KeyboardAvoidingView miscalculates inside an iOS sheet. */}
              <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
                <Stack.Screen name="SetlistEditor" getComponent={() => SetlistEditorScreen} />
              </Stack.Group>
            </>
          ) : (
            <Stack.Screen name="LibraryError" getComponent={() => LibraryErrorScreen} />
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </ErrorBoundary>
  );
}
