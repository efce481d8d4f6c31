import fc from 'fast-check';
import * as v from 'valibot';
import {openSavedStore} from '../../src/store/savedStore';
import {openSettings} from '../../src/store/settings';
import {openStores, resetToDefaults} from '../../src/store/stores';
import {createFakeDevice} from '../support/fakeDevice';
import {createFakeStorage} from '../support/fakeFiles';
import version1 from './version1.json';

const DEFAULTS = {
  volumeShutter: false,
  watermark: true,
  sensorResponse: 'normal',
  autoSensitivity: 'medium',
  strength: 'normal',
  haptics: true,
  lastStyleId: 'static',
  onboardingDone: false,
};
const DEFAULT_EXPORT = {
  format: 'jpeg',
  quality: 'high',
  crop: 'original',
  layout: 'picture',
  contextLine: false,
};

const fieldsOf = record => ({
  ...record,
  schemaVersion: undefined,
  update: undefined,
});
const valuesOf = store => fieldsOf(store.getState());
const holding = records =>
  createFakeStorage(
    Object.fromEntries(
      Object.entries(records).map(([key, record]) => [
        key,
        JSON.stringify(record),
      ]),
    ),
  );
const openOn = storage => openStores({...createFakeDevice(), storage});

test('missing data gives the defaults, and writes nothing', async () => {
  const storage = createFakeStorage();
  const {settings, exportPrefs} = await openOn(storage);
  expect(valuesOf(settings)).toEqual(DEFAULTS);
  expect(valuesOf(exportPrefs)).toEqual(DEFAULT_EXPORT);
  expect(storage.texts).toEqual({});
});

test('version 1 is read in full', async () => {
  const {settings, exportPrefs} = await openOn(holding(version1));
  expect(valuesOf(settings)).toEqual(fieldsOf(version1.Settings));
  expect(valuesOf(exportPrefs)).toEqual(fieldsOf(version1.ExportPrefs));
});

test('exactly two keys are written, each with its schemaVersion', async () => {
  const storage = createFakeStorage();
  const {settings, exportPrefs} = await openOn(storage);
  settings.getState().update({haptics: false});
  exportPrefs.getState().update({crop: '1:1'});
  expect(Object.keys(storage.texts)).toEqual(['Settings', 'ExportPrefs']);
  expect(storage.parsed('Settings')).toEqual({
    ...DEFAULTS,
    haptics: false,
    schemaVersion: 1,
  });
  expect(storage.parsed('ExportPrefs')).toEqual({
    ...DEFAULT_EXPORT,
    crop: '1:1',
    schemaVersion: 1,
  });
});

test.each(['', '{"watermark":fal', 'null', '7', '"text"', '[]'])(
  'corrupt data %j gives the defaults',
  async text => {
    const settings = await openSettings(createFakeStorage({Settings: text}));
    expect(valuesOf(settings)).toEqual(DEFAULTS);
  },
);

test('partial data keeps what it has', async () => {
  const settings = await openSettings(holding({Settings: {watermark: false}}));
  expect(valuesOf(settings)).toEqual({...DEFAULTS, watermark: false});
});

test('one bad field falls back alone', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(version1.Settings)),
      fc.constantFrom(null, -1, 0.5, '', 'true', 'FAST', [], {}),
      async (field, bad) => {
        const settings = await openSettings(
          holding({Settings: {...version1.Settings, [field]: bad}}),
        );
        expect(valuesOf(settings)).toEqual(
          fieldsOf({...version1.Settings, [field]: DEFAULTS[field]}),
        );
      },
    ),
  ));

test('newer data is read as far as it fits, and left alone until a change', async () => {
  const newer = {
    ...version1.Settings,
    lastStyleId: 'aurora',
    update: 'weekly',
    schemaVersion: 9,
  };
  const storage = holding({Settings: newer});
  const settings = await openSettings(storage);
  expect(storage.parsed('Settings')).toEqual(newer);

  settings.getState().update({haptics: true});
  expect(storage.parsed('Settings')).toEqual({
    ...version1.Settings,
    lastStyleId: 'static',
    haptics: true,
  });
});

test('a failed read gives the defaults and overwrites nothing', async () => {
  const storage = holding(version1);
  storage.getItem.mockRejectedValue(new Error('Database locked'));
  expect(valuesOf(await openSettings(storage))).toEqual(DEFAULTS);
  expect(storage.setItem).not.toHaveBeenCalled();
});

test('a failed write is made up for by the next change', async () => {
  const storage = createFakeStorage();
  const settings = await openSettings(storage);
  storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  settings.getState().update({watermark: false});
  expect(settings.getState().watermark).toBe(false);
  expect(storage.texts).toEqual({});

  settings.getState().update({haptics: false});
  expect(storage.parsed('Settings')).toMatchObject({
    watermark: false,
    haptics: false,
  });
});

test('there is no store to write to before the first read has ended', async () => {
  const storage = createFakeStorage();
  let endRead;
  storage.getItem.mockReturnValue(new Promise(resolve => (endRead = resolve)));
  const opening = openSettings(storage);
  const later = new Promise(resolve => setTimeout(resolve, 10, 'waiting'));
  expect(await Promise.race([opening, later])).toBe('waiting');

  endRead('{"haptics":false}');
  expect((await opening).getState().haptics).toBe(false);
  expect(storage.setItem).not.toHaveBeenCalled();
});

test.each([
  [{schemaVersion: 1, seconds: 3}],
  [{schemaVersion: 2, delay: 3}],
  [{schemaVersion: 3, delay: 3000}],
])('migrations bring %j up to date', async Timer => {
  const storage = holding({Timer});
  const store = await openSavedStore(storage, {
    key: 'Timer',
    schema: v.object({delay: v.fallback(v.number(), 0)}),
    migrations: [
      ({seconds}) => ({delay: seconds}),
      ({delay}) => ({delay: delay * 1000}),
    ],
  });
  expect(store.getState().delay).toBe(3000);
  expect(storage.parsed('Timer')).toEqual({schemaVersion: 3, delay: 3000});
});

test('reset restores both keys but keeps onboardingDone', async () => {
  const storage = holding(version1);
  resetToDefaults(await openOn(storage));
  expect(fieldsOf(storage.parsed('Settings'))).toEqual({
    ...DEFAULTS,
    onboardingDone: true,
  });
  expect(fieldsOf(storage.parsed('ExportPrefs'))).toEqual(DEFAULT_EXPORT);
});
