import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../providers/DeviceProvider';
import {scrim, space} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {MAX_TEXT_SCALE} from './chrome';

/** For a phone that cannot hand its frames to the engine. */
export function PlainPicture() {
  const {PlainPreview} = useDevice().camera;
  return (
    <View style={StyleSheet.absoluteFill}>
      <PlainPreview />
      <AppText
        variant="caption"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.note}
      >
        This phone can't show the effect live.{'\n'}Your photos still get it.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    textAlign: 'center',
    backgroundColor: scrim,
  },
});
