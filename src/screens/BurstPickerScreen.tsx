import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Capture} from '../capture/capture';
import {BurstGrid} from '../components/burst/BurstGrid';
import {MAX_TEXT_SCALE} from '../components/camera/chrome';
import {ActionButton} from '../components/common/ActionButton';
import {AppText} from '../components/common/AppText';
import {ConfirmDialog} from '../components/common/ConfirmDialog';
import {Ground} from '../components/common/Ground';
import {useBurst} from '../hooks/camera/useBurst';
import {maxContentWidth, space} from '../theme/tokens';

export function BurstPickerScreen() {
  const {top, bottom} = useSafeAreaInsets();
  const {captures, thumbnails, keep, asking, goBack, stay} = useBurst();
  const cancel = () => keep(null);
  const [chosen, setChosen] = useState<Capture>();
  return (
    <Ground tone="ink" style={{paddingTop: top, paddingBottom: bottom}}>
      <View onAccessibilityEscape={goBack} style={styles.column}>
        <View style={styles.head}>
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            Pick the best
          </AppText>
          <AppText tone="muted" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            The other three are discarded.
          </AppText>
        </View>
        <BurstGrid
          captures={captures}
          thumbnails={thumbnails}
          chosen={chosen}
          onChoose={setChosen}
        />
        <View style={styles.actions}>
          <ActionButton
            kind="outlined"
            label="Cancel"
            onPress={cancel}
            style={styles.action}
          />
          <ActionButton
            icon="check"
            label="Keep"
            disabled={!chosen}
            onPress={() => chosen && keep(chosen)}
            style={styles.action}
          />
        </View>
      </View>
      <ConfirmDialog
        visible={asking}
        title="Discard all four photos?"
        message="None of them has been kept."
        confirmLabel="Discard photos"
        onConfirm={cancel}
        onCancel={stay}
      />
    </Ground>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: maxContentWidth,
    gap: space.m,
    padding: space.m,
  },
  head: {paddingHorizontal: space.xs, paddingTop: space.xs},
  actions: {flexDirection: 'row', gap: space.s},
  action: {flex: 1},
});
