import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {CameraSession} from '../../capture/cameraSession';
import type {LensStatus} from '../../capture/lens';
import type {PictureStatus} from '../../capture/liveView';
import {useAppInFront} from '../../hooks/useAppInFront';
import {onInk, scrim, space} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';
import {MAX_TEXT_SCALE} from './chrome';

interface Words {
  icon: IconName;
  title: string;
  text?: string;
}

const STARTING: Words = {icon: 'camera-iris', title: 'Starting camera…'};
const PAUSED: Words = {icon: 'pause-circle-outline', title: 'Camera paused'};

const WORDS: Record<
  Exclude<LensStatus, 'running'> | PictureStatus,
  Words | null
> = {
  off: STARTING,
  starting: STARTING,
  awaited: STARTING,
  live: null,
  stillsOnly: null,
  interrupted: {
    ...PAUSED,
    text: 'A call or another app has it. It will come back by itself.',
  },
  lost: {
    icon: 'camera-off-outline',
    title: 'Camera unavailable',
    text: 'Close any other app that uses it. Trying again…',
  },
  failed: {
    icon: 'image-off-outline',
    title: "Can't draw the live picture",
    text: 'The shutter still works.',
  },
};

interface CameraWordsProps {
  session: CameraSession;
}

/** Says why there is no live picture, whenever there is none. */
export function CameraWords({session}: CameraWordsProps) {
  const lens = useStore(session.lens.store, ({status}) => status);
  const picture = useStore(session.liveView.store);
  // The last picture stays as it is while Review fades in over it.
  const leaving = useStore(
    session.shutter.store,
    ({phase}) => phase === 'handedOver',
  );
  const inFront = useAppInFront();
  const words = inFront ? WORDS[lens === 'running' ? picture : lens] : PAUSED;
  return (
    !leaving &&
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
