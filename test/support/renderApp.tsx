import { render } from '@testing-library/react-native';

import { buildLibrary, type SetlistSpec } from '../../dev/library/buildLibrary';
import { App } from '../../src/App';
import { DEFAULT_SETTINGS, type Settings } from '../../src/model/settings';
import type { Services } from '../../src/services/services';
import { saveSettings } from '../../src/services/settingsStorage';
import { openStore } from '../../src/database/openStore';
import { FRIDAY_GIG } from './sampleSetlists';
import { settleScreen } from './screenActions';
import { createTestServices } from './testServices';
import { createTestSqlDriver } from './testSqlDriver';

export async function launchApp(services: Services) {
  render(<App services={services} />);
  await settleScreen();
}

/** Launches the app on a stored library. The returned `store` reads the same database. */
export async function renderApp(specs: SetlistSpec[] = [FRIDAY_GIG], settings?: Partial<Settings>) {
  const services = createTestServices(await createTestSqlDriver());
  const store = await openStore(services.sqlDriver);
  await store.replaceLibrary(buildLibrary(specs));
  await saveSettings(services.settingsStorage, { ...DEFAULT_SETTINGS, ...settings });
  await launchApp(services);

  const listSongs = (setlistIndex = 0) => store.listSongs(store.listSetlists()[setlistIndex].id);
  return { services, store, listSongs };
}
