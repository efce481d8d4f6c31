import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import type {Preview} from '../../export/preview';
import type {Size} from '../../glitchEngine/geometry';
import {motion, onInk, radius, scrim, space} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {SteadyImage} from './SteadyImage';

const FADE = {duration: motion.quickMs};

interface ComparablePhotoProps {
  preview: Preview;
  stage: Size;
}

/** The print, as large as fits. It shows the original while it is held. */
export function ComparablePhoto({preview, stage}: ComparablePhotoProps) {
  const [comparing, setComparing] = useState(false);
  const fading = useAnimatedStyle(() => ({
    opacity: withTiming(comparing ? 1 : 0, FADE),
  }));
  const scale = Math.min(
    stage.width / preview.width,
    stage.height / preview.height,
  );
  return (
    <Pressable
      role="img"
      aria-label="Photo"
      accessibilityActions={[
        {
          name: 'compare',
          label: comparing ? 'Show the effect' : 'Show the original',
        },
      ]}
      onAccessibilityAction={() => setComparing(!comparing)}
      onPressIn={() => setComparing(true)}
      onPressOut={() => setComparing(false)}
      style={[
        styles.photo,
        {width: preview.width * scale, height: preview.height * scale},
      ]}
    >
      <View style={[StyleSheet.absoluteFill, styles.print]}>
        <SteadyImage uri={preview.processedUri} />
        <Animated.View style={[StyleSheet.absoluteFill, fading]}>
          <SteadyImage uri={preview.originalUri} />
        </Animated.View>
        {comparing && (
          <View style={styles.tag}>
            <AppText variant="small">Original</AppText>
          </View>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // It takes its size from the stage, so it must not prop the stage open.
  photo: {position: 'absolute'},
  // The outline marks where a dark print ends on the dark ground.
  print: {pointerEvents: 'none', boxShadow: `0 0 0 1px ${onInk.hairline}`},
  tag: {
    alignSelf: 'center',
    // Clear of a poster's margin.
    marginTop: '9%',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: scrim,
  },
});
