import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {Animated, StyleSheet, View} from 'react-native';
import {onInk, radius, space} from '../theme/tokens';
import {DockTab} from './DockTab';
import type {TabRoutes} from './routes';

const RIM = 5;

/** Floats on the ground of the screen above it, in room of its own. */
export function Dock({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const {sceneStyle, tabBarStyle} =
    descriptors[state.routes[state.index].key].options;
  return (
    <View
      style={[
        styles.room,
        sceneStyle,
        {paddingBottom: Math.max(insets.bottom, space.s)},
      ]}
    >
      <Animated.View role="tablist" style={[styles.dock, tabBarStyle]}>
        {state.routes.map(({key, name}, index) => (
          <DockTab
            key={key}
            name={name as keyof TabRoutes}
            selected={index === state.index}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {alignItems: 'center', paddingTop: space.s, paddingHorizontal: space.m},
  dock: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 420,
    padding: RIM,
    borderRadius: radius.card + RIM,
    borderWidth: 1,
    borderColor: onInk.hairline,
    backgroundColor: onInk.raised,
  },
});
