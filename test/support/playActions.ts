import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildLibrary } from '../../dev/library/buildLibrary';
import { openStore } from '../../src/database/openStore';
import { DEFAULT_SETTINGS } from '../../src/model/settings';
import { saveSettings } from '../../src/services/settingsStorage';
import { launchApp, renderApp } from './renderApp';
import { FRIDAY_GIG } from './sampleSetlists';
import { getControl, pressButtons } from './screenActions';
import { createTestServices } from './testServices';
import { createTestSqlDriver } from './testSqlDriver';

const appStateListeners = new Set<(appState: string) => void>();

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export async function changeAppState(appState: string) {
  await act(async () => appStateListeners.forEach(listener => listener(appState)));
}

/** Starts "Friday Gig" in set order. */
export async function startSession(...options: Parameters<typeof renderApp>) {
  const app = await renderApp(...options);
  await pressButtons(/^Friday Gig/, 'Start');
  return app;
}

/** Stores a session of the songs of `spec` and opens it with Resume. */
export async function resumeSession(mode, spec = FRIDAY_GIG, settings = {}) {
  const services = createTestServices(await createTestSqlDriver());
  const store = await openStore(services.sqlDriver);
  const library = buildLibrary([spec]);
  await store.replaceLibrary(library);
  const setlistId = mode === 'today' ? null : library.setlists[0].id;
  const sessionId = await store.startSession(
    setlistId,
    mode,
    library.songs.map(song => song.id),
  );
  await saveSettings(services.settingsStorage, { ...DEFAULT_SETTINGS, ...settings });
  await launchApp(services);
  await pressButtons(/^Resume/);
  return { services, store, sessionId };
}

export function expectCurrentSong(title: string) {
  expect(getControl(title, 'heading')).toBeOnTheScreen();
}
