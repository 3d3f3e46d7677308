// Runs every step of a phone build that needs neither Xcode nor the Android SDK.
import {execFileSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {dependencies} from '../package.json';

const PLATFORMS = ['ios', 'android'] as const;
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;
const NON_APP_SOURCE_PATTERN = /^(dev|test|bench|server)\//;

type NativePlatform = (typeof PLATFORMS)[number];

function runCli(...cliArguments: string[]): string {
  return execFileSync('node_modules/.bin/react-native', cliArguments, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

function checkBundle(platform: NativePlatform, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  runCli(
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundlePath,
    '--sourcemap-output',
    `${bundlePath}.map`,
  );
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const sourcePaths = sources.map(source => path.relative('.', source));
  const forbiddenPaths = sourcePaths.filter(source =>
    NON_APP_SOURCE_PATTERN.test(source),
  );
  if (!sourcePaths.includes('App.tsx') || forbiddenPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle must contain App.tsx and none of: ${forbiddenPaths.join(', ')}`,
    );
  }
  execFileSync(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${sources.length} modules, ${(statSync(`${bundlePath}.hbc`).size / 1e6).toFixed(1)} MB of Hermes bytecode`,
  );
}

function checkAutolinking(): void {
  const config = JSON.parse(runCli('config')) as {
    dependencies: Record<
      string,
      {platforms: Record<NativePlatform, object | null>}
    >;
  };
  const nativePackages = Object.keys(dependencies).filter(
    name =>
      existsSync(`node_modules/${name}/android/build.gradle`) ||
      existsSync(`node_modules/${name}/android/build.gradle.kts`),
  );
  const unlinked = nativePackages.filter(
    name =>
      !PLATFORMS.every(
        platform => config.dependencies[name]?.platforms[platform],
      ),
  );
  if (unlinked.length > 0) {
    throw new Error(`Not autolinked on both platforms: ${unlinked.join(', ')}`);
  }
  console.log(`autolinking: ${nativePackages.length} libraries`);
}

function checkCodegen(outputDirectory: string): void {
  runCli('codegen', '--platform', 'all', '--outputPath', outputDirectory);
  console.log(
    `codegen: ${readdirSync(outputDirectory, {recursive: true}).length} files`,
  );
}

const scratchDirectory = mkdtempSync(path.join(tmpdir(), 'suiteday-native-'));
try {
  checkAutolinking();
  checkCodegen(path.join(scratchDirectory, 'codegen'));
  PLATFORMS.forEach(platform => checkBundle(platform, scratchDirectory));
} finally {
  rmSync(scratchDirectory, {recursive: true});
}
