import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import app from '../../app.json';
import {dependencies, version} from '../../package.json';
import {fonts, onInk} from '../../src/theme/tokens';
import {pngHeader, ROOT, text, xml} from './projectFiles';

const MAIN = 'android/app/src/main';
const gradle = text('android/app/build.gradle');
const manifestOf = variant => `android/app/src/${variant}/AndroidManifest.xml`;

const inLibraries = file =>
  Object.keys(dependencies)
    .map(name => path.join(ROOT, 'node_modules', name, 'android', file))
    .filter(existsSync);

/** As the manifest merger does it. Gives the last API level of each permission. */
function permissionsOf(variant) {
  const merged = {};
  for (const file of [
    ...inLibraries('src/main/AndroidManifest.xml'),
    manifestOf('main'),
    manifestOf(variant),
  ]) {
    for (const use of xml(file).manifest['uses-permission'] ?? []) {
      const name = use.name.replace('android.permission.', '');
      const earlier = use.node === 'replace' ? 0 : (merged[name] ?? 0);
      merged[name] = Math.max(earlier, use.maxSdkVersion ?? Infinity);
      if (use.node === 'remove') {
        delete merged[name];
      }
    }
  }
  return merged;
}

test('a release has no network, and storage only on Android 9', () => {
  expect(permissionsOf('release')).toEqual({
    CAMERA: Infinity,
    RECORD_AUDIO: Infinity,
    VIBRATE: Infinity,
    READ_EXTERNAL_STORAGE: 28,
    WRITE_EXTERNAL_STORAGE: 28,
  });
  expect(xml(manifestOf('release')).manifest['uses-permission']).toContainEqual(
    {name: 'android.permission.INTERNET', node: 'remove'},
  );
});

test.each(['debug', 'debugOptimized'])('%s can reach Metro', variant => {
  expect(permissionsOf(variant)).toHaveProperty('INTERNET');
});

test('it is Glitch Camera, in portrait, from Android 9 on', () => {
  const {activity} = xml(manifestOf('main')).manifest.application;
  expect(activity.screenOrientation).toBe('portrait');
  expect(text('android/build.gradle')).toMatch(/^\s*minSdkVersion = 28$/m);
  expect(gradle).toContain('applicationId "app.glitchcamera"');
  expect(gradle).toContain(`versionName "${version}"`);
  const {string} = xml(`${MAIN}/res/values/strings.xml`).resources;
  expect(string['#text']).toBe('Glitch Camera');
});

test('the activity starts the registered app, and survives being restored', () => {
  const activity = text(`${MAIN}/java/app/glitchcamera/MainActivity.kt`);
  expect(activity).toContain(`getMainComponentName(): String = "${app.name}"`);
  expect(activity).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
});

test('the sound codecs are off', () => {
  expect(text('android/gradle.properties').split('\n')).toEqual(
    expect.arrayContaining([
      'disableAudioapiFFmpeg=true',
      'disableAudioapiStaticExternalLibs=true',
    ]),
  );
});

test("a release is signed with the builder's key or not at all", () => {
  const [signing, buildType] = gradle.match(/release \{[^}]+\}/g);
  expect(signing).toContain('storeFile file(releaseKeyStore)');
  expect(buildType).toContain('signingConfigs.findByName("release")');
  expect(signing + buildType).not.toContain('debug');
});

test('no library asks for jcenter(), which Gradle 9 lacks', () => {
  const builds = inLibraries('build.gradle');
  expect(builds.length).toBeGreaterThan(10);
  expect(builds.filter(file => text(file).includes('jcenter'))).toEqual([]);
});

test("the theme's fonts are copied into the assets", () => {
  const [, folder] = gradle.match(/from\("(.+)"\)/);
  expect(readdirSync(path.join(ROOT, 'android/app', folder))).toEqual(
    expect.arrayContaining(Object.values(fonts).map(name => `${name}.ttf`)),
  );
  expect(gradle).toContain('sourceSets.main.assets.srcDir(fontAssets)');
  expect(gradle).toContain('preBuild.dependsOn(copyAppFonts)');
});

test('the icon has its three layers in every density', () => {
  const icon = xml(`${MAIN}/res/mipmap-anydpi/ic_launcher.xml`);
  for (const layer of ['background', 'foreground', 'monochrome']) {
    const name = icon['adaptive-icon'][layer].drawable.replace('@mipmap/', '');
    const widths = ['m', 'h', 'xh', 'xxh', 'xxxh'].map(
      size => pngHeader(`${MAIN}/res/mipmap-${size}dpi/${name}.png`).width,
    );
    expect(widths).toEqual([108, 162, 216, 324, 432]);
  }
});

test('the app opens on ink', () => {
  const byName = items =>
    Object.fromEntries(items.map(item => [item.name, item['#text']]));
  const {style} = xml(`${MAIN}/res/values/styles.xml`).resources;
  expect(byName(style.item)).toMatchObject({
    'android:windowBackground': '@color/ink',
    'android:windowSplashScreenBackground': '@color/ink',
  });
  const {color} = xml(`${MAIN}/res/values/colors.xml`).resources;
  expect(byName(color).ink).toBe(onInk.ground);
});
