// Does the part of a phone build that needs no SDK, for both platforms.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '..');
const PLATFORMS = ['android', 'ios'];
const UNWANTED = /^(dev|node_modules\/(react-native-web|react-dom))\//;

/** Codegen puts React Native's own specs here, whatever folder it is given. */
const STRAY_OUTPUT = 'node_modules/react-native/ReactAndroid/build';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function run(program: string, args: string[]): void {
  execFileSync(program, args, {
    cwd: ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function reactNative(command: string, options: Record<string, string>): void {
  const flags = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    command,
    ...flags,
  ]);
}

function unwantedSources(sourceMap: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMap, 'utf8'),
  );
  return sources
    .map(source => path.relative(ROOT, source).replaceAll(path.sep, '/'))
    .filter(source => UNWANTED.test(source));
}

function check(platform: string, folder: string): void {
  const bundle = path.join(folder, `${platform}.js`);
  reactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': `${bundle}.map`,
    'assets-dest': path.join(folder, `${platform}-assets`),
  });
  const unwanted = unwantedSources(`${bundle}.map`);
  if (unwanted.length > 0) {
    throw new Error(`The ${platform} bundle holds:\n${unwanted.join('\n')}`);
  }

  const hermesc = HERMESC[process.platform] ?? 'linux64-bin/hermesc';
  run(path.join(ROOT, 'node_modules/hermes-compiler/hermesc', hermesc), [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundle}.hbc`,
    bundle,
  ]);

  reactNative('codegen', {
    platform,
    outputPath: path.join(folder, `${platform}-codegen`),
  });

  const megabytes = (statSync(`${bundle}.hbc`).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of bytecode, and codegen passes`);
}

const folder = mkdtempSync(path.join(tmpdir(), 'glitch-camera-'));
try {
  PLATFORMS.forEach(platform => check(platform, folder));
} finally {
  rmSync(folder, {recursive: true});
  rmSync(path.join(ROOT, STRAY_OUTPUT), {recursive: true, force: true});
}
