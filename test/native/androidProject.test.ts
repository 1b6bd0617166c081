import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import appConfig from '../../app.json';
import { dependencies, version } from '../../package.json';
import { LANGUAGES } from '../../src/model/settings';
import { CLICK_SAMPLE_FILE_NAMES } from '../../src/services/clicker/clickSamples';
import { COMMANDS_BY_KEY } from '../../src/services/pedals';
import { MIME_TYPES } from '../../src/services/phone/mimeTypes';
import {
  APPLICATION_ID,
  FONT_FAMILIES,
  hasFontName,
  listFilePaths,
  readText,
  readXmlElements,
  resolvePath,
} from './projectFiles';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const SOURCE_DIRECTORY = 'android/app/src/main/java/com/setmark/app';

const buildScript = readText('android/app/build.gradle');
const mainActivity = readText(`${SOURCE_DIRECTORY}/MainActivity.kt`);

function listPermissions(manifestPath, mergeRule = undefined) {
  return readXmlElements(manifestPath, 'uses-permission')
    .filter(element => element['tools:node'] === mergeRule)
    .map(element => element['android:name']);
}

function listResourceIds(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`@${type}/${path.parse(filePath).name}`];
  }
  return ['color', 'string', 'style'].flatMap(tagName =>
    readXmlElements(filePath, tagName).map(({ name }) => `@${tagName}/${name}`),
  );
}

describe('permissions', () => {
  test('the main manifest requests none', () => {
    expect(listPermissions(MANIFEST_PATH)).toEqual([]);
  });

  test('the main manifest removes every permission that a dependency requests', () => {
    const dependencyPermissions = Object.keys(dependencies)
      .map(name => resolvePath('node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .flatMap(manifestPath => listPermissions(manifestPath));

    expect(dependencyPermissions).not.toEqual([]);
    expect(listPermissions(MANIFEST_PATH, 'remove')).toEqual(
      expect.arrayContaining(dependencyPermissions),
    );
  });

  test('the debug manifest requests INTERNET for Metro', () => {
    expect(listPermissions('android/app/src/debug/AndroidManifest.xml')).toEqual([
      'android.permission.INTERNET',
    ]);
  });
});

describe('signing', () => {
  test('assigns only the release signing configuration', () => {
    expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
  });

  test('has no password literal', () => {
    expect(buildScript).not.toMatch(/Password[\s=]+["']/);
    expect(readText('android/gradle.properties')).not.toMatch(/password/i);
  });
});

test('declares the application id', () => {
  expect(buildScript).toContain(`applicationId "${APPLICATION_ID}"`);
});

test('has the version of package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

test('has the names of app.json', () => {
  expect(mainActivity).toContain(`getMainComponentName(): String = "${appConfig.name}"`);
  expect(readText(`${RESOURCE_DIRECTORY}/values/strings.xml`)).toContain(
    `"app_name">${appConfig.displayName}<`,
  );
});

test('declares every language of the app', () => {
  const locales = readXmlElements(`${RESOURCE_DIRECTORY}/xml/locale_config.xml`, 'locale');

  expect(locales.map(locale => locale['android:name'])).toEqual(LANGUAGES);
});

test('does not lock the orientation', () => {
  const [activity] = readXmlElements(MANIFEST_PATH, 'activity');

  expect(activity).not.toHaveProperty('android:screenOrientation');
});

// Connecting a pedal changes the keyboard and the navigation.
test.each(['density', 'fontScale', 'keyboard', 'layoutDirection', 'locale', 'navigation'])(
  'keeps the activity when the %s changes',
  name => {
    const [activity] = readXmlElements(MANIFEST_PATH, 'activity');

    expect(activity['android:configChanges'].split('|')).toContain(name);
  },
);

test.each([MIME_TYPES.spreadsheet, 'text/csv'])('opens %s files from other apps', mimeType => {
  expect(readXmlElements(MANIFEST_PATH, 'data')).toContainEqual({ 'android:mimeType': mimeType });
});

describe('the pedal module', () => {
  test('is registered', () => {
    expect(readText(`${SOURCE_DIRECTORY}/MainApplication.kt`)).toContain('PedalKeysPackage()');
  });

  test('reports exactly the keys that have a command', () => {
    const source = readText(`${SOURCE_DIRECTORY}/PedalKeysModule.kt`);
    const keyNames = Array.from(source.matchAll(/KEYCODE_\w+ to "(.+)"/g), match => match[1]);

    expect(new Set(keyNames)).toEqual(new Set(Object.keys(COMMANDS_BY_KEY)));
  });
});

test('initializes the fragment factory and the splash screen before super.onCreate', () => {
  expect(mainActivity).toMatch(
    /RNScreensFragmentFactory\(\).*RNBootSplash\.init\(.*super\.onCreate\(/s,
  );
});

test('defines every resource that its XML files reference', () => {
  const resourcePaths = listFilePaths(RESOURCE_DIRECTORY);
  const referencedIds = [MANIFEST_PATH, ...resourcePaths]
    .filter(filePath => filePath.endsWith('.xml'))
    .flatMap(filePath => readText(filePath).match(/@\w+\/[\w.]+/g) ?? []);

  expect(resourcePaths.flatMap(listResourceIds)).toEqual(expect.arrayContaining(referencedIds));
});

test.each(['background', 'foreground', 'monochrome'])('the adaptive icon has a %s layer', layer => {
  const iconPath = `${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`;

  expect(readXmlElements(iconPath, layer)).toHaveLength(1);
});

test.each(FONT_FAMILIES)('copies the font file of the family %s', family => {
  const [, directory] = buildScript.match(/fontPackageDirectory = file\("(.+)"\)/);
  const [, fontFile] = buildScript.match(new RegExp(`"${family}": "(.+)"`));

  expect(hasFontName(resolvePath('android/app', directory, fontFile), family)).toBe(true);
});

test('has the click samples at the root of its assets', () => {
  const [, directory] = buildScript.match(/assets\.srcDir\("(.+)"\)/);

  expect(readdirSync(resolvePath('android/app', directory))).toEqual(
    expect.arrayContaining(Object.values(CLICK_SAMPLE_FILE_NAMES)),
  );
});
