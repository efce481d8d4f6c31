import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {CameraSession} from '../../capture/cameraSession';
import type {LensStatus} from '../../capture/lens';
import type {PictureStatus} from '../../capture/liveView';
import {onInk, scrim, space} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';
import {MAX_TEXT_SCALE} from './chrome';

interface Words {
  icon: IconName;
  title: string;
  text?: string;
}

function wordsFor(lens: LensStatus, picture: PictureStatus): Words | null {
  if (lens === 'lost') {
    return {
      icon: 'camera-off-outline',
      title: 'Camera unavailable',
      text: 'Trying again. Close any other app that uses it.',
    };
  }
  if (lens === 'interrupted') {
    return {
      icon: 'pause-circle-outline',
      title: 'Camera paused',
      text: 'A call or another app has it. It will come back by itself.',
    };
  }
  if (lens === 'stillsOnly' || picture === 'live') {
    return null;
  }
  return picture === 'failed'
    ? {
        icon: 'image-off-outline',
        title: "Can't draw the live picture",
        text: 'The shutter still works.',
      }
    : {icon: 'camera-iris', title: 'Starting camera…'};
}

interface CameraWordsProps {
  session: CameraSession;
}

/** Says why there is no live picture, whenever there is none. */
export function CameraWords({session: {lens, liveView}}: CameraWordsProps) {
  const words = wordsFor(
    useStore(lens.store, ({status}) => status),
    useStore(liveView.store),
  );
  return (
    words && (
      <View accessible aria-live="polite" style={styles.veil}>
        <Icon name={words.icon} size={32} color={onInk.accentText} />
        <AppText
          variant="heading"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={styles.line}
        >
          {words.title}
        </AppText>
        {words.text && (
          <AppText
            variant="caption"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={styles.line}
          >
            {words.text}
          </AppText>
        )}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  veil: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.l,
    backgroundColor: scrim,
    pointerEvents: 'none',
  },
  line: {maxWidth: 240, textAlign: 'center'},
});
