import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type RouteParams = {
  Setlists: undefined;
  SetlistEditor: { setlistId?: string };
  SetlistDetail: { setlistId: string };
  SongEditor: { setlistId: string; songId?: string };
  AddSongs: { setlistId: string };
  Play: { sessionId: string };
  SessionSummary: { sessionId: string; isFromHistory?: boolean };
  Progress: { setlistId: string };
  Import: undefined;
  Export: { setlistId?: string };
  Settings: undefined;
  Help: undefined;
  LibraryError: undefined;
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function useStackNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
