import {existsSync} from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import app from '../../app.json';
import {version} from '../../package.json';
import {fonts, onInk} from '../../src/theme/tokens';
import {pngHeader, ROOT, text, xml} from './projectFiles';

const APP = 'ios/GlitchCamera';
const ASSETS = `${APP}/Images.xcassets`;
const info = plist.parse(text(`${APP}/Info.plist`));
const project = text('ios/GlitchCamera.xcodeproj/project.pbxproj');
const podfile = text('ios/Podfile');
const swift = text(`${APP}/AppDelegate.swift`);

const all = (pattern, source) =>
  [...source.matchAll(pattern)].map(match => match[1]);
const setting = name => [
  ...new Set(all(new RegExp(`\\b${name} = "?(.+?)"?;`, 'g'), project)),
];
const contents = name => JSON.parse(text(`${ASSETS}/${name}/Contents.json`));

test('it is Glitch Camera, in portrait, from iOS 16 on', () => {
  expect(info).toMatchObject({
    CFBundleDisplayName: 'Glitch Camera',
    UIRequiresFullScreen: true,
    UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
  });
  expect(info['UISupportedInterfaceOrientations~ipad']).toBeUndefined();
  expect(setting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['app.glitchcamera']);
  expect(setting('MARKETING_VERSION')).toEqual([version]);
  expect(setting('IPHONEOS_DEPLOYMENT_TARGET')).toEqual(['16.0']);
  expect(podfile).toContain("oldest_ios = '16.0'");
});

test('a scene starts the registered app', () => {
  const {UISceneConfigurations} = info.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const name = scene.UISceneDelegateClassName.split('.').pop();
  expect(swift).toContain(`class ${name}: UIResponder, UIWindowSceneDelegate`);
  expect(swift).toContain(`withModuleName: "${app.name}"`);
});

test('it explains each kind of access, and runs nothing in the background', () => {
  const usages = Object.keys(info).filter(key => /UsageDescription/.test(key));
  expect(usages).toEqual(
    ['Camera', 'Microphone', 'Motion', 'PhotoLibraryAdd', 'PhotoLibrary'].map(
      kind => `NS${kind}UsageDescription`,
    ),
  );
  usages.forEach(key => expect(info[key]).toMatch(/^[A-Z].{30,}\.$/));
  expect(info.NSMicrophoneUsageDescription).toContain('never recorded');
  expect(info.UIBackgroundModes).toBeUndefined();
});

test('the Podfile sets three permission handlers, and the codecs off', () => {
  expect(podfile.slice(0, podfile.indexOf('\ntarget ')).split('\n')).toEqual(
    expect.arrayContaining([
      "setup_permissions(['Camera', 'Microphone', 'PhotoLibraryAddOnly'])",
      "ENV['DISABLE_AUDIOAPI_FFMPEG'] = '1'",
      "ENV['DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'] = '1'",
    ]),
  );
});

test('the privacy manifest ships, collects nothing and gives its reasons', () => {
  const manifest = plist.parse(text(`${APP}/PrivacyInfo.xcprivacy`));
  expect(manifest).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
  const reasons = manifest.NSPrivacyAccessedAPITypes.map(type => [
    type.NSPrivacyAccessedAPIType.replace('NSPrivacyAccessedAPICategory', ''),
    ...type.NSPrivacyAccessedAPITypeReasons,
  ]);
  expect(Object.fromEntries(reasons)).toEqual({
    DiskSpace: 'E174.1',
    FileTimestamp: 'C617.1',
    SystemBootTime: '35F9.1',
    UserDefaults: 'CA92.1',
  });
  expect(project).toContain('/* PrivacyInfo.xcprivacy in Resources */,');
});

test("the theme's fonts and the icon font are linked", () => {
  const files = Object.values(fonts).map(name => `${name}.ttf`);
  expect([...info.UIAppFonts].sort()).toEqual(
    [...files, 'MaterialDesignIcons.ttf'].sort(),
  );
  const [folder] = all(/name = Fonts;\s+path = (.+);/g, project);
  for (const file of files) {
    expect(project).toContain(`/* ${file} in Resources */,`);
    expect(existsSync(path.join(ROOT, 'ios', folder, file))).toBe(true);
  }
});

test('the Xcode project defines each object that it names, once', () => {
  const defined = all(/^\t\t([0-9A-F]{24})\b.* = \{/gm, project);
  const named = new Set(all(/\b([0-9A-F]{24})\b/g, project));
  expect(defined.sort()).toEqual([...named].sort());
});

test('the icon comes light, dark and tinted, and the first is opaque', () => {
  const icons = contents('AppIcon.appiconset').images.map(({filename}) =>
    pngHeader(`${ASSETS}/AppIcon.appiconset/${filename}`),
  );
  expect(icons.map(({width}) => width)).toEqual([1024, 1024, 1024]);
  expect(icons[0].hasAlpha).toBe(false);
});

test('the app opens on ink', () => {
  const {scenes} = xml(`${APP}/LaunchScreen.storyboard`).document;
  const {color, subviews} = scenes.scene.objects.viewController.view;
  const [{color: ink}] = contents(`${color.name}.colorset`).colors;
  const {red, green, blue} = ink.components;
  expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(onInk.ground);
  expect(swift).toContain(`backgroundColor = UIColor(named: "${color.name}")`);

  const mark = `${subviews.imageView.image}.imageset`;
  const widths = contents(mark).images.map(
    ({filename}) => pngHeader(`${ASSETS}/${mark}/${filename}`).width,
  );
  expect(widths).toEqual([288, 432]);
});
