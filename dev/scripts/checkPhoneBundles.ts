// Runs the steps of a release build that need no native SDK. Writes only to dist/phone.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { assertEmpty } from './assertEmpty';
import { checkLaunchModules } from './checkLaunchModules';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  project: Partial<Record<Platform, object | null>>;
  dependencies: Record<string, { root: string; platforms: Record<Platform, object | null> }>;
}

const REACT_NATIVE_DIRECTORY = path.resolve('node_modules/react-native');
const HERMESC_PATHS_BY_HOST: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const DEVELOPMENT_MODULE_PATTERN = /^(dev|test)[\\/]/;
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function runReactNativeScript(script: string, args: string[]): string {
  const scriptPath = path.join(REACT_NATIVE_DIRECTORY, script);
  return execFileSync(process.execPath, [scriptPath, ...args], { encoding: 'utf8' });
}

/** Returns the absolute paths of the bundled modules. */
function buildBundle(platform: Platform, bundlePath: string): string[] {
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in Gradle and Xcode builds: hermesc gains nothing from minified input.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
  return readJson<{ sources: string[] }>(`${bundlePath}.map`).sources;
}

function checkNoDevelopmentModules(platform: Platform, modulePaths: string[]): void {
  const developmentModules = modulePaths
    .map(modulePath => path.relative('.', modulePath))
    .filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath));
  assertEmpty(developmentModules, `The ${platform} bundle contains modules from dev/ or test/`);
}

function hasNativeCode(platform: Platform, packageDirectory: string): boolean {
  if (platform === 'ios') {
    return readdirSync(packageDirectory).some(name => name.endsWith('.podspec'));
  }
  return ['build.gradle', 'build.gradle.kts'].some(name =>
    existsSync(path.join(packageDirectory, 'android', name)),
  );
}

/** Includes bundled transitive dependencies, which autolinking does not discover. */
function listNativePackages(platform: Platform, modulePaths: string[]): string[] {
  const { dependencies } = readJson<{ dependencies: object }>('package.json');
  const packageDirectories = new Set([
    ...Object.keys(dependencies).map(name => path.resolve('node_modules', name)),
    ...modulePaths.flatMap(modulePath => modulePath.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []),
  ]);
  packageDirectories.delete(REACT_NATIVE_DIRECTORY);
  return [...packageDirectories].filter(directory => hasNativeCode(platform, directory));
}

function checkAutolinking(platform: Platform, nativePackages: string[]): void {
  const config: AutolinkingConfig = JSON.parse(runReactNativeScript('cli.js', ['config']));
  if (!config.project[platform]) {
    throw new Error(`Autolinking found no ${platform} project`);
  }
  const linkedPackages = Object.values(config.dependencies)
    .filter(dependency => dependency.platforms[platform])
    .map(dependency => dependency.root);
  const unlinkedPackages = nativePackages.filter(directory => !linkedPackages.includes(directory));
  assertEmpty(unlinkedPackages, `Native packages are not autolinked on ${platform}`);
}

function checkCodegen(platform: Platform, nativePackages: string[], outputDirectory: string): void {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const outputPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  const outputNames = new Set(outputPaths.map(outputPath => path.parse(outputPath).name));
  const specNames = ['.', ...nativePackages].flatMap(directory => {
    const manifestPath = path.join(directory, 'package.json');
    return readJson<{ codegenConfig?: { name: string } }>(manifestPath).codegenConfig?.name ?? [];
  });
  const missingSpecNames = specNames.filter(name => !outputNames.has(name));
  assertEmpty(missingSpecNames, `Codegen produced no ${platform} output for these specs`);
}

function compileBytecode(bundlePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_PATHS_BY_HOST[host];
  if (!hermescPath) {
    console.warn(`  Bytecode not compiled: hermes-compiler has no binary for ${host}`);
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  const args = ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath];
  execFileSync(path.join('node_modules/hermes-compiler/hermesc', hermescPath), args);
  console.log(`  ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of Hermes bytecode`);
}

async function checkPlatform(platform: Platform): Promise<void> {
  const outputDirectory = path.join('dist', 'phone', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  console.log(outputDirectory);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  const modulePaths = buildBundle(platform, bundlePath);
  checkNoDevelopmentModules(platform, modulePaths);
  console.log(`  ${modulePaths.length} modules, none from dev/ or test/`);

  const nativePackages = listNativePackages(platform, modulePaths);
  checkAutolinking(platform, nativePackages);
  checkCodegen(platform, nativePackages, path.join(outputDirectory, 'codegen'));
  console.log(`  ${nativePackages.length} native packages passed autolinking and codegen`);

  compileBytecode(bundlePath);
  // The stand-ins for native modules are those of iOS.
  if (platform === 'ios') {
    await checkLaunchModules(bundlePath, modulePaths);
  }
}

async function checkPhoneBundles(): Promise<void> {
  for (const platform of PLATFORMS) {
    await checkPlatform(platform);
  }
}

checkPhoneBundles();
