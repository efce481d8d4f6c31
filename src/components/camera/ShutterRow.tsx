import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {CameraSession} from '../../capture/cameraSession';
import {useAccess, useNotices} from '../../hooks/useStores';
import {space} from '../../theme/tokens';
import {ArmedRing} from './ArmedRing';
import {ShutterButton} from './ShutterButton';
import {SideButton} from './SideButton';

interface ShutterRowProps {
  session: CameraSession;
  onSwitchCamera?(): void;
}

export function ShutterRow({session, onSwitchCamera}: ShutterRowProps) {
  const {autoShot, senses, shutter} = session;
  const notices = useNotices(state => state);
  const phase = useStore(autoShot.store, state => state.phase);
  const shooting = useStore(shutter.store, flow => flow.phase === 'shooting');
  const failed = useStore(senses.store, sensed => sensed.microphoneFailed);
  const hears =
    useAccess(({microphone}) => microphone === 'granted') && !failed;
  const armed = phase !== 'off';
  const waitsForQuiet = hears && phase === 'armed';
  const readyCaption = hears ? 'Listening' : 'Watching';
  const armedCaption = waitsForQuiet ? 'Needs quiet' : readyCaption;

  function toggleAutoShot(): void {
    autoShot.toggle();
    if (armed) {
      notices.dismiss();
    } else if (hears) {
      notices.show('A clap or a sudden change fires it');
    } else {
      notices.show('A sudden change of scene fires it');
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <SideButton
          aria-label="Auto shot"
          aria-pressed={armed}
          accessibilityValue={{text: armed ? armedCaption : 'Off'}}
          icon="waveform"
          caption={armed ? armedCaption : 'Auto shot'}
          lit={armed}
          disabled={shooting}
          onPress={toggleAutoShot}
        />
      </View>
      <View style={styles.middle}>
        <ShutterButton shutter={shutter} />
        {armed && <ArmedRing waitsForQuiet={waitsForQuiet} />}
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
