import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Destination} from '../../export/delivery';
import type {Progress} from '../../export/reviewSession';
import {space} from '../../theme/tokens';
import {ActionButton} from '../common/ActionButton';
import {layout} from './layout';

interface ReviewActionsProps {
  progress: Progress;
  /** The original couldn't be opened, so there is nothing to send. */
  unreadable: boolean;
  onSend(to: Destination): void;
  onLeave(): void;
}

export function ReviewActions({
  progress,
  unreadable,
  onSend,
  onLeave,
}: ReviewActionsProps) {
  const {bottom} = useSafeAreaInsets();
  return (
    <View
      style={[layout.column, layout.spread, styles.bar, {marginBottom: bottom}]}
    >
      <ActionButton
        kind="text"
        label={progress.kept ? 'Done' : 'Discard'}
        onPress={onLeave}
        style={styles.side}
      />
      <ActionButton
        kind="outlined"
        label="Share"
        busy={progress.sendingTo === 'shareSheet'}
        disabled={unreadable}
        onPress={() => onSend('shareSheet')}
        style={styles.side}
      />
      <ActionButton
        label="Save"
        busy={progress.sendingTo === 'gallery'}
        disabled={unreadable}
        onPress={() => onSend('gallery')}
        style={styles.main}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {paddingVertical: space.s},
  side: {flexGrow: 1, minWidth: 80},
  main: {flexGrow: 3},
});
