import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {PropsWithChildren} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useSettings, useShots} from '../hooks/useStores';
import {BurstPickerScreen} from '../screens/BurstPickerScreen';
import {ErrorScreen} from '../screens/ErrorScreen';
import {GateScreen} from '../screens/GateScreen';
import {LicencesScreen} from '../screens/LicencesScreen';
import {ReviewScreen} from '../screens/ReviewScreen';
import {onInk} from '../theme/tokens';
import {DoubleTapShield} from './DoubleTapShield';
import type {RootRoutes} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

const theme = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: onInk.ground},
};

const shielded = ({children}: PropsWithChildren) => (
  <DoubleTapShield>{children}</DoubleTapShield>
);

export function RootNavigator() {
  const onboardingDone = useSettings(settings => settings.onboardingDone);
  const releaseUnclaimed = useShots(shots => shots.releaseUnclaimed);
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <ErrorBoundary FallbackComponent={ErrorScreen} onReset={releaseUnclaimed}>
        <Stack.Navigator
          screenLayout={shielded}
          screenOptions={{headerShown: false}}
        >
          {onboardingDone ? (
            <Stack.Screen
              name="Tabs"
              component={TabNavigator}
              options={{animation: 'fade'}}
            />
          ) : (
            <Stack.Screen name="Gate" component={GateScreen} />
          )}
          <Stack.Screen name="Licences" component={LicencesScreen} />
          <Stack.Group
            screenOptions={{presentation: 'fullScreenModal', animation: 'fade'}}
          >
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen name="BurstPicker" component={BurstPickerScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </ErrorBoundary>
    </NavigationContainer>
  );
}
