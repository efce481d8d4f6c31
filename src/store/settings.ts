import * as v from 'valibot';
import {SENSOR_RESPONSES} from '../ambient/smoothing';
import {SENSITIVITIES} from '../capture/autoShot';
import type {KeyValueStorage} from '../device/files';
import {STRENGTHS} from '../glitchEngine/recipe';
import {STYLE_IDS} from '../glitchEngine/styleIds';
import {openSavedStore} from './savedStore';

const schema = v.object({
  volumeShutter: v.fallback(v.boolean(), false),
  watermark: v.fallback(v.boolean(), true),
  sensorResponse: v.fallback(v.picklist(SENSOR_RESPONSES), 'normal'),
  autoSensitivity: v.fallback(v.picklist(SENSITIVITIES), 'medium'),
  strength: v.fallback(v.picklist(STRENGTHS), 'normal'),
  haptics: v.fallback(v.boolean(), true),
  lastStyleId: v.fallback(v.picklist(STYLE_IDS), 'static'),
  onboardingDone: v.fallback(v.boolean(), false),
});

export type Settings = v.InferOutput<typeof schema>;

export const DEFAULT_SETTINGS: Settings = v.parse(schema, {});

export function openSettings(storage: KeyValueStorage) {
  return openSavedStore(storage, {key: 'Settings', schema, migrations: []});
}
