import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useAccess} from '../hooks/useStores';
import {CameraBlockedScreen} from '../screens/CameraBlockedScreen';
import {CameraScreen} from '../screens/CameraScreen';
import {GuideScreen} from '../screens/GuideScreen';
import {SettingsScreen} from '../screens/SettingsScreen';
import {onInk, onPaper} from '../theme/tokens';
import {Dock} from './Dock';
import type {TabRoutes} from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const renderDock = (props: BottomTabBarProps) => <Dock {...props} />;

const paper = {sceneStyle: {backgroundColor: onPaper.ground}};
const ink = {sceneStyle: {backgroundColor: onInk.ground}};

export function TabNavigator() {
  const hasCamera = useAccess(access => access.camera === 'granted');
  return (
    <Tabs.Navigator tabBar={renderDock} screenOptions={{headerShown: false}}>
      <Tabs.Screen
        name="Camera"
        component={hasCamera ? CameraScreen : CameraBlockedScreen}
        options={hasCamera ? ink : paper}
      />
      <Tabs.Screen name="Guide" component={GuideScreen} options={paper} />
      <Tabs.Screen name="Settings" component={SettingsScreen} options={paper} />
    </Tabs.Navigator>
  );
}
