import type {Device} from './src/device/device';

interface AppProps {
  device: Device;
}

export function App(_: AppProps) {
  return null;
}
