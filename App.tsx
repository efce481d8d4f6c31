import {renderPaperIcon} from './src/components/common/Icon';
import type {Device} from './src/device/device';
import {RootNavigator} from './src/navigation/RootNavigator';
import {AppProviders} from './src/providers/AppProviders';

interface AppProps {
  device: Device;
}

export function App({device}: AppProps) {
  return (
    <AppProviders device={device} renderIcon={renderPaperIcon}>
      <RootNavigator />
    </AppProviders>
  );
}
