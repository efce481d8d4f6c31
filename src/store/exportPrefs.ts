import * as v from 'valibot';
import type {KeyValueStorage} from '../device/files';
import {
  CROPS,
  FORMATS,
  LAYOUTS,
  QUALITIES,
  type ExportPrefs,
} from '../export/options';
import {openSavedStore} from './savedStore';

const schema = v.object({
  format: v.fallback(v.picklist(FORMATS), 'jpeg'),
  quality: v.fallback(v.picklist(QUALITIES), 'high'),
  crop: v.fallback(v.picklist(CROPS), 'original'),
  layout: v.fallback(v.picklist(LAYOUTS), 'picture'),
  contextLine: v.fallback(v.boolean(), false),
});

export const DEFAULT_EXPORT_PREFS: ExportPrefs = v.parse(schema, {});

export function openExportPrefs(storage: KeyValueStorage) {
  return openSavedStore(storage, {key: 'ExportPrefs', schema, migrations: []});
}
