import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import {useAppInFront} from '../hooks/useAppInFront';
import {openStores, type Stores} from '../store/stores';
import {useDevice} from './DeviceProvider';

const StoresContext = createContext<Stores | null>(null);

interface StoresProviderProps {
  children: ReactNode;
}

/** Holds its children back until the stores are read, so no default flashes by. */
export function StoresProvider({children}: StoresProviderProps) {
  const device = useDevice();
  const inFront = useAppInFront();
  const [stores, setStores] = useState<Stores | null>(null);

  useEffect(() => {
    openStores(device).then(setStores);
  }, [device]);

  useEffect(() => {
    if (inFront) {
      stores?.access.getState().refresh();
    }
  }, [inFront, stores]);

  return stores && <StoresContext value={stores}>{children}</StoresContext>;
}

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('useStores needs a StoresProvider above it');
  }
  return stores;
}
