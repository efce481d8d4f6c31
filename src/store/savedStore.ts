import * as v from 'valibot';
import {createStore, type StoreApi} from 'zustand';
import {persist, type PersistStorage} from 'zustand/middleware';
import type {KeyValueStorage} from '../device/files';

type Fields = Record<string, unknown>;

export interface SavedFormat<Values> {
  key: string;
  /** Gives every field a fallback, which is also its default. */
  schema: v.GenericSchema<unknown, Values>;
  /** The first turns version 1 into version 2, and so on. */
  migrations: ((older: Fields) => Fields)[];
}

export type Saved<Values> = Values & {
  update(changes: Partial<Values>): void;
};

const storedRecord = v.looseObject({
  schemaVersion: v.fallback(v.pipe(v.number(), v.integer(), v.minValue(1)), 1),
});

/** One flat JSON object a key. A failed read is no data; a failed write is dropped. */
function flatStorage(
  storage: KeyValueStorage,
  latest: number,
): PersistStorage<unknown> {
  return {
    async getItem(key) {
      try {
        const text = await storage.getItem(key);
        const {schemaVersion, ...state} = v.parse(
          storedRecord,
          JSON.parse(text ?? 'null'),
        );
        // A newer app's data is read as far as it fits, and not rewritten for it.
        return {state, version: Math.min(schemaVersion, latest)};
      } catch {
        return null;
      }
    },
    async setItem(key, {state}) {
      const text = JSON.stringify({
        ...(state as Fields),
        schemaVersion: latest,
      });
      // Every write holds all fields, so the next change makes up for this one.
      await storage.setItem(key, text).catch(() => {});
    },
    removeItem: key => storage.removeItem(key),
  };
}

/** Resolves after the first read, so nothing can be written before it ends. */
export async function openSavedStore<Values extends Fields>(
  storage: KeyValueStorage,
  {key, schema, migrations}: SavedFormat<Values>,
): Promise<StoreApi<Saved<Values>>> {
  const version = migrations.length + 1;
  const store = createStore<Saved<Values>>()(
    persist<Saved<Values>, [], [], unknown>(
      set => ({
        ...v.parse(schema, {}),
        update: changes => {
          set(state => ({...state, ...changes}));
        },
      }),
      {
        name: key,
        version,
        storage: flatStorage(storage, version),
        migrate: (stored, from) =>
          migrations
            .slice(from - 1)
            .reduce((fields, step) => step(fields), stored as Fields),
        merge: (stored, state) => ({
          ...state,
          ...v.parse(schema, stored ?? {}),
        }),
        skipHydration: true,
      },
    ),
  );
  await store.persist.rehydrate();
  return store;
}
