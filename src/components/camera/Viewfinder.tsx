import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useStore} from 'zustand';
import type {CameraSession} from '../../capture/cameraSession';
import {
  PORTRAIT_RATIO,
  type LivePicture,
} from '../../hooks/camera/useLivePicture';
import {largestWithin, useRoom} from '../../hooks/useRoom';
import {motion, onInk, radius} from '../../theme/tokens';
import {NoticeBar} from '../common/NoticeBar';
import {CameraWords} from './CameraWords';
import {LiveCanvas} from './LiveCanvas';
import {PlainPicture} from './PlainPicture';
import {ShotFeedback} from './ShotFeedback';
import {TouchLayer} from './TouchLayer';

/** The picture leans after a swipe, by this much at most. */
const LEAN = 20;

interface ViewfinderProps {
  session: CameraSession;
  picture: LivePicture;
  onSwipe(steps: number): void;
}

/** Takes the picture's own shape, so that it shows the photo's whole frame. */
export function Viewfinder({session, picture, onSwipe}: ViewfinderProps) {
  const {lens, shutter} = session;
  const [room, onLayout] = useRoom();
  const size = room && largestWithin(room, picture.ratio);
  const tallest = Math.min(picture.ratio, PORTRAIT_RATIO);
  const plain = useStore(lens.store, ({status}) => status === 'stillsOnly');

  const pull = useSharedValue(0);
  const leaning = useAnimatedStyle(() => {
    const lean = LEAN * Math.tanh(pull.get() / (5 * LEAN));
    const translateX = lean || withTiming(0, {duration: motion.quickMs});
    return {transform: [{translateX}]};
  });

  return (
    <View
      onLayout={onLayout}
      style={[
        styles.room,
        room && {maxHeight: Math.ceil(room.width / tallest)},
      ]}
    >
      {size && (
        <Animated.View style={[styles.frame, size, leaning]}>
          <LiveCanvas image={picture.image} {...size} />
          {plain && <PlainPicture />}
          <TouchLayer lens={lens} size={size} pull={pull} onSwipe={onSwipe} />
          <CameraWords session={session} />
          <ShotFeedback shutter={shutter} />
        </Animated.View>
      )}
      <NoticeBar />
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flexBasis: '100%',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: onInk.raised,
  },
});
