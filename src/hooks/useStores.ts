import {useStore, type StoreApi} from 'zustand';
import {useStores} from '../providers/StoresProvider';
import type {Stores} from '../store/stores';

function selectorHook<State>(pick: (stores: Stores) => StoreApi<State>) {
  return function useSelection<Slice>(select: (state: State) => Slice): Slice {
    return useStore(pick(useStores()), select);
  };
}

export const useSettings = selectorHook(stores => stores.settings);
export const useExportPrefs = selectorHook(stores => stores.exportPrefs);
export const useAccess = selectorHook(stores => stores.access);
export const useNotices = selectorHook(stores => stores.notices);
export const useShots = selectorHook(stores => stores.shots);
