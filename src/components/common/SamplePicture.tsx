import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {useSharedValue, withTiming} from 'react-native-reanimated';
import {motion, onPaper} from '../../theme/tokens';

interface SamplePictureProps {
  /** Undefined until it is drawn. */
  uri: string | undefined;
  /** Gives the size, so that nothing moves when the picture arrives. */
  style: StyleProp<ViewStyle>;
  /** Which part a wide frame shows, from the scene's top (0) to its foot (100). */
  focus?: number;
}

/** An illustration. The words beside it say the same to screen readers. */
export function SamplePicture({uri, style, focus = 15}: SamplePictureProps) {
  const opacity = useSharedValue(0);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri && (
        <Animated.Image
          source={{uri}}
          fadeDuration={0}
          onLoad={() => opacity.set(withTiming(1, {duration: motion.settleMs}))}
          style={[
            styles.picture,
            {
              opacity,
              top: `${focus}%`,
              transform: [{translateY: `${-focus}%`}],
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden', backgroundColor: onPaper.hairline},
  picture: {
    position: 'absolute',
    width: '100%',
    minHeight: '100%',
    aspectRatio: 3 / 4,
  },
});
