import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';

import appConfig from '../../app.json';
import { codegenConfig, version } from '../../package.json';
import { LANGUAGES } from '../../src/model/settings';
import { CLICK_SAMPLE_FILE_NAMES } from '../../src/services/clicker/clickSamples';
import { COMMANDS_BY_KEY } from '../../src/services/pedals';
import {
  APPLICATION_ID,
  FONT_FAMILIES,
  hasFontName,
  listFilePaths,
  readText,
  readXmlElements,
  resolvePath,
} from './projectFiles';

const PROJECT_PATH = 'ios/Setmark.xcodeproj/project.pbxproj';
const ASSET_DIRECTORY = 'ios/Setmark/Images.xcassets';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const info = plist.parse(readText('ios/Setmark/Info.plist'));
const { objects } = xcode.project(resolvePath(PROJECT_PATH)).parseSync().hash.project;

function listObjects(type) {
  // The parser stores each object's comment as a sibling string.
  return Object.values(objects[type]).filter(value => typeof value === 'object');
}

function listBuildPhasePaths(phaseType) {
  const [phase] = listObjects(phaseType);
  return phase.files.map(({ value: buildFileId }) => {
    const reference = objects.PBXFileReference[objects.PBXBuildFile[buildFileId].fileRef];
    return resolvePath('ios', reference.path.replaceAll('"', ''));
  });
}

const resourcePaths = listBuildPhasePaths('PBXResourcesBuildPhase');
const fontPaths = resourcePaths.filter(filePath => filePath.endsWith('.ttf'));

test.each(['Debug', 'Release'])('%s sets the id, the version and both device families', name => {
  const { buildSettings } = listObjects('XCBuildConfiguration').find(
    configuration => configuration.name === name && configuration.buildSettings.INFOPLIST_FILE,
  );

  expect(buildSettings.PRODUCT_BUNDLE_IDENTIFIER.replaceAll('"', '')).toBe(APPLICATION_ID);
  expect(buildSettings.MARKETING_VERSION).toBe(version);
  expect(buildSettings.TARGETED_DEVICE_FAMILY).toBe('"1,2"');
});

test('has the names of app.json', () => {
  expect(info.CFBundleDisplayName).toBe(appConfig.displayName);
  expect(readText('ios/Setmark/SceneDelegate.swift')).toContain(
    `withModuleName: "${appConfig.name}"`,
  );
});

test('declares the scene delegate that the iOS 27 SDK requires', () => {
  const { UISceneConfigurations } = info.UIApplicationSceneManifest;

  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
  ]);
});

test('declares every language of the app', () => {
  expect(info.CFBundleLocalizations).toEqual(LANGUAGES);
});

test.each(['Portrait', 'LandscapeLeft', 'LandscapeRight'])('supports %s', orientation => {
  const expectedValue = `UIInterfaceOrientation${orientation}`;

  expect(info.UISupportedInterfaceOrientations).toContain(expectedValue);
  expect(info['UISupportedInterfaceOrientations~ipad']).toContain(expectedValue);
});

test('keeps the database in Documents, where replaceDatabase expects it', () => {
  expect(Object.keys(info).filter(key => key.startsWith('RNNitroSQLite'))).toEqual([]);
});

test('does not expose Documents to the Files app', () => {
  expect(info).not.toHaveProperty('UIFileSharingEnabled');
  expect(info).not.toHaveProperty('UISupportsDocumentBrowser');
});

test('lets the navigator set the status bar style', () => {
  expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
});

test('receives copies of .xlsx and .csv files from other apps', () => {
  expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
  expect(info.CFBundleDocumentTypes.flatMap(type => type.LSItemContentTypes)).toEqual([
    'org.openxmlformats.spreadsheetml.sheet',
    'public.comma-separated-values-text',
  ]);
});

describe('the pedal module', () => {
  const source = readText('ios/Setmark/PedalKeysModule.mm');

  test('is the class that codegen registers', () => {
    expect(source).toContain(`@implementation ${codegenConfig.ios.modulesProvider.PedalKeys} `);
  });

  test('reports exactly the keys that have a command', () => {
    const keyNames = Array.from(source.matchAll(/case \w+: return @"(.+)"/g), match => match[1]);

    expect(new Set(keyNames)).toEqual(new Set(Object.keys(COMMANDS_BY_KEY)));
  });
});

test('bundles a privacy manifest with no tracking and no collected data', () => {
  const manifestPath = resourcePaths.find(filePath => filePath.endsWith('PrivacyInfo.xcprivacy'));

  expect(plist.parse(readText(manifestPath))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

test('defines every object that the project and its scheme reference', () => {
  const schemePath = 'ios/Setmark.xcodeproj/xcshareddata/xcschemes/Setmark.xcscheme';
  const referencedIds = [
    ...readText(PROJECT_PATH).match(/\b[0-9A-F]{24}\b/g),
    ...readXmlElements(schemePath, 'BuildableReference').map(target => target.BlueprintIdentifier),
  ];

  expect(Object.values(objects).flatMap(Object.keys)).toEqual(
    expect.arrayContaining(referencedIds),
  );
});

test('compiles every source file', () => {
  const sourcePaths = listFilePaths('ios/Setmark').filter(filePath =>
    /\.(swift|mm)$/.test(filePath),
  );

  expect(listBuildPhasePaths('PBXSourcesBuildPhase').sort()).toEqual(sourcePaths.sort());
});

test('references only resources that exist', () => {
  expect(resourcePaths.filter(filePath => !existsSync(filePath))).toEqual([]);
});

test.each(Object.values(CLICK_SAMPLE_FILE_NAMES))('bundles assets/sounds/%s', name => {
  expect(resourcePaths).toContain(resolvePath('assets/sounds', name));
});

test.each(FONT_FAMILIES)('bundles one font named %s', family => {
  expect(fontPaths.filter(fontPath => hasFontName(fontPath, family))).toHaveLength(1);
});

test('registers its own fonts and the icon font that CocoaPods copies', () => {
  const iconFontPaths = listFilePaths(
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  );
  const expectedNames = [...fontPaths, ...iconFontPaths].map(fontPath => path.basename(fontPath));

  expect([...info.UIAppFonts].sort()).toEqual(expectedNames.sort());
});

test('has the image files that the launch screen shows', () => {
  const [image] = readXmlElements(`ios/Setmark/${info.UILaunchStoryboardName}.storyboard`, 'image');
  const directory = `${ASSET_DIRECTORY}/${image.name}.imageset`;
  const { images } = JSON.parse(readText(`${directory}/Contents.json`));

  expect(
    images.filter(({ filename }) => existsSync(resolvePath(directory, filename))),
  ).toHaveLength(3);
});

test('has an app icon without an alpha channel', () => {
  const directory = `${ASSET_DIRECTORY}/AppIcon.appiconset`;
  const [{ filename }] = JSON.parse(readText(`${directory}/Contents.json`)).images;

  const bytes = readFileSync(resolvePath(directory, filename));

  expect(bytes[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});
