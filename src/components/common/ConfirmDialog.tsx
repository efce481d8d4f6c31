import {Modal, ScrollView, StyleSheet, View} from 'react-native';
import {Dialog} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, scrim, space} from '../../theme/tokens';
import {ActionButton} from './ActionButton';
import {AppText} from './AppText';
import {usePalette} from './Ground';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

/**
 * Paper's dialog in a window of the system's. Paper's own portal would lie under
 * a full-screen modal on iOS, and let TalkBack wander behind it on Android.
 */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const {raised, hairline} = usePalette();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={visible}
      onRequestClose={onCancel}
    >
      <View
        onAccessibilityEscape={onCancel}
        style={[styles.scrim, {paddingTop: top, paddingBottom: bottom}]}
      >
        <View
          style={[
            styles.card,
            {backgroundColor: raised, borderColor: hairline},
          ]}
        >
          <ScrollView tabIndex={0} alwaysBounceVertical={false}>
            <Dialog.Title style={styles.title}>{title}</Dialog.Title>
            <Dialog.Content>
              <AppText tone="muted">{message}</AppText>
            </Dialog.Content>
          </ScrollView>
          <Dialog.Actions style={styles.actions}>
            <ActionButton kind="text" label={cancelLabel} onPress={onCancel} />
            <ActionButton
              label={confirmLabel}
              onPress={onConfirm}
              style={styles.confirm}
            />
          </Dialog.Actions>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    backgroundColor: scrim,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    marginVertical: space.l,
    borderRadius: radius.banner,
    borderWidth: 1,
  },
  title: {marginTop: space.xl, marginBottom: space.s},
  actions: {flexWrap: 'wrap', rowGap: space.s},
  confirm: {minWidth: 96},
});
