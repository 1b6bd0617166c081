import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParams = {
  Setlists: undefined;
  Songs: undefined;
  Today: undefined;
};

export type RouteParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SetlistEditor: { setlistId?: string };
  SetlistDetail: { setlistId: string };
  /** `songId` is any copy of the song. Unlike the song's identity, it survives a rename. */
  SongDetail: { songId: string };
  SongEditor: { setlistId: string; songId?: string };
  AddSongs: { setlistId: string };
  /** Shows Perform for a session whose mode is 'perform'. */
  Play: { sessionId: string };
  SessionSummary: { sessionId: string; isFromHistory?: boolean };
  Progress: { setlistId: string };
  Import: undefined;
  PasteList: { text?: string; name?: string } | undefined;
  Export: { setlistId?: string };
  Settings: undefined;
  Help: undefined;
  LibraryError: undefined;
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

/** In a tab, the tab navigator forwards stack actions to its parent. */
export function useStackNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
