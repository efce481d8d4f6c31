import {useMemo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider, type ProviderProps} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {Device} from '../device/device';
import {materialThemes} from '../theme/materialThemes';
import {onInk} from '../theme/tokens';
import {DeviceProvider} from './DeviceProvider';
import {StoresProvider} from './StoresProvider';

interface AppProvidersProps {
  device: Device;
  renderIcon: NonNullable<ProviderProps['settings']>['icon'];
  children: ReactNode;
}

export function AppProviders({
  device,
  renderIcon,
  children,
}: AppProvidersProps) {
  const settings = useMemo(() => ({icon: renderIcon}), [renderIcon]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <DeviceProvider device={device}>
          <StoresProvider>
            <PaperProvider theme={materialThemes.paper} settings={settings}>
              {children}
            </PaperProvider>
          </StoresProvider>
        </DeviceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // Continues the launch screen until the stores are read.
  root: {flex: 1, backgroundColor: onInk.ground},
});
