import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Meters} from '../components/camera/Meters';
import {ShutterRow} from '../components/camera/ShutterRow';
import {SoundOffBanner} from '../components/camera/SoundOffBanner';
import {StyleChip} from '../components/camera/StyleChip';
import {StylesSheet} from '../components/camera/StylesSheet';
import {Viewfinder} from '../components/camera/Viewfinder';
import {Ground} from '../components/common/Ground';
import {useCameraSession} from '../hooks/camera/useCameraSession';
import {useDockLock} from '../hooks/camera/useDockLock';
import {useFacing} from '../hooks/camera/useFacing';
import {useSheet} from '../hooks/camera/useSheet';
import {useStyleChoice} from '../hooks/camera/useStyleChoice';
import {useVolumeShutter} from '../hooks/camera/useVolumeShutter';
import {space} from '../theme/tokens';

export function CameraScreen() {
  const {top} = useSafeAreaInsets();
  const {facing, switchCamera} = useFacing();
  const {session, picture, showing} = useCameraSession(facing);
  const choice = useStyleChoice(session);
  const sheet = useSheet(session.shutter);
  useDockLock(session.shutter);
  useVolumeShutter(session.shutter, showing && !sheet.isOpen);

  return (
    <Ground tone="ink" style={[styles.screen, {paddingTop: top + space.s}]}>
      <Meters senses={session.senses} />
      <SoundOffBanner senses={session.senses} />
      <Viewfinder session={session} picture={picture} onSwipe={choice.step} />
      <View style={styles.controls}>
        <StyleChip onStep={choice.step} onOpen={sheet.open} />
        <ShutterRow session={session} onSwitchCamera={switchCamera} />
      </View>
      {sheet.isOpen && (
        <StylesSheet session={session} choice={choice} onClosed={sheet.close} />
      )}
    </Ground>
  );
}

const styles = StyleSheet.create({
  screen: {gap: space.s, paddingHorizontal: space.s, overflow: 'hidden'},
  controls: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    paddingBottom: space.xs,
  },
});
