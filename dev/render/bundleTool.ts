import {execFileSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const CACHE = path.join(PROJECT_ROOT, 'node_modules/.cache/glitch-camera');

const KEEP_BUNDLES_MS = 60 * 60 * 1000;

function computeSourceHash(entry: string): string {
  const listFiles = (directory: string, recursive: boolean) =>
    fs
      .readdirSync(path.join(PROJECT_ROOT, directory), {
        recursive,
        withFileTypes: true,
      })
      .filter(dirent => dirent.isFile())
      .map(dirent => path.join(dirent.parentPath, dirent.name));
  const hash = createHash('sha256').update(entry);
  for (const file of [
    path.join(PROJECT_ROOT, 'package-lock.json'),
    ...listFiles('patches', false),
    ...listFiles('src', true),
    ...listFiles('dev', true),
    ...listFiles(path.dirname(entry), false),
  ]) {
    hash.update(fs.readFileSync(file));
  }
  return hash.digest('hex').slice(0, 16);
}

function removeOldBundles(): void {
  for (const name of fs.readdirSync(CACHE)) {
    const folder = path.join(CACHE, name);
    const made = fs.statSync(folder, {throwIfNoEntry: false})?.mtimeMs;
    if (made && Date.now() - made > KEEP_BUNDLES_MS) {
      fs.rmSync(folder, {recursive: true, force: true});
    }
  }
}

/** Gives the folder that holds `entry` as `tool.bundle`, and its assets. */
export function bundleTool(entry: string): string {
  const folder = path.join(CACHE, computeSourceHash(entry));
  if (fs.existsSync(folder)) {
    return folder;
  }
  fs.mkdirSync(CACHE, {recursive: true});
  removeOldBundles();
  // Built aside and then moved, because several runs may bundle at once.
  const building = fs.mkdtempSync(`${folder}-`);
  try {
    execFileSync(
      process.execPath,
      [
        path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js'),
        'bundle',
        '--config=dev/metro.config.js',
        '--platform=web',
        '--dev=false',
        '--minify=false',
        `--entry-file=${entry}`,
        `--bundle-output=${path.join(building, 'tool.bundle')}`,
        `--assets-dest=${building}`,
      ],
      {cwd: PROJECT_ROOT, stdio: 'pipe'},
    );
    if (!fs.existsSync(folder)) {
      fs.renameSync(building, folder);
    }
  } finally {
    fs.rmSync(building, {recursive: true, force: true});
  }
  return folder;
}
