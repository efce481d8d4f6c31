import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Senses} from '../../capture/senses';
import {useSoundOff} from '../../hooks/camera/useSoundOff';
import {useOpenSystemSettings} from '../../hooks/useOpenSystemSettings';
import {useAccess} from '../../hooks/useStores';
import {useStores} from '../../providers/StoresProvider';
import {onInk, radius, space} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {MAX_TEXT_SCALE} from './chrome';

interface SoundOffBannerProps {
  senses: Senses;
}

/** One row: Paper's banner would take a third of a small phone's viewfinder. */
export function SoundOffBanner({senses}: SoundOffBannerProps) {
  const {access, notices} = useStores();
  const openSystemSettings = useOpenSystemSettings();
  const missing = useAccess(({microphone}) => microphone === 'missing');
  const soundOff = useSoundOff(senses);
  const [dismissed, setDismissed] = useState(false);

  async function allow(): Promise<void> {
    await access.getState().ask('microphone');
    if (access.getState().refused.microphone) {
      notices.getState().show('Allow the microphone in system settings', {
        label: 'Open',
        onPress: openSystemSettings,
      });
    }
  }

  if (dismissed || !soundOff) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Icon name="microphone-off" size={20} color={onInk.accentText} />
      <AppText
        aria-live="polite"
        variant="caption"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.words}
      >
        Sound off — noise control at zero.
      </AppText>
      {missing && (
        <Touchable
          aria-label="Allow microphone"
          onPress={allow}
          style={styles.action}
        >
          <AppText
            variant="label"
            tone="accent"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            Allow
          </AppText>
        </Touchable>
      )}
      <Touchable
        aria-label="Dismiss"
        onPress={() => setDismissed(true)}
        style={styles.action}
      >
        <Icon name="close" size={20} color={onInk.mutedText} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.m,
    borderRadius: radius.control,
    backgroundColor: onInk.accentTint,
  },
  words: {flex: 1, marginHorizontal: space.s, marginVertical: space.xs},
  action: {alignItems: 'center', justifyContent: 'center'},
});
