import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {CameraSession} from '../../capture/cameraSession';
import {useAutoShot} from '../../hooks/camera/useAutoShot';
import {space} from '../../theme/tokens';
import {ArmedRing} from './ArmedRing';
import {ShutterButton} from './ShutterButton';
import {SideButton} from './SideButton';

const CAPTIONS = {quiet: 'Needs quiet', sound: 'Listening', scene: 'Watching'};

interface ShutterRowProps {
  session: CameraSession;
  onSwitchCamera?(): void;
}

export function ShutterRow({session, onSwitchCamera}: ShutterRowProps) {
  const {shutter} = session;
  const shooting = useStore(shutter.store, ({phase}) => phase === 'shooting');
  const {awaiting, toggle} = useAutoShot(session);
  const armed = awaiting !== null;
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <SideButton
          aria-label="Auto shot"
          aria-pressed={armed}
          accessibilityValue={{text: armed ? CAPTIONS[awaiting] : 'Off'}}
          icon="waveform"
          caption={armed ? CAPTIONS[awaiting] : 'Auto shot'}
          lit={armed}
          disabled={shooting}
          onPress={toggle}
        />
      </View>
      <View style={styles.middle}>
        <ShutterButton shutter={shutter} />
        {armed && <ArmedRing waitsForQuiet={awaiting === 'quiet'} />}
      </View>
      <View style={styles.side}>
        {onSwitchCamera && (
          <SideButton
            aria-label="Switch camera"
            icon="camera-flip-outline"
            caption="Switch"
            disabled={shooting}
            onPress={onSwitchCamera}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
  },
  side: {flex: 1, alignItems: 'center'},
  middle: {padding: space.s},
});
