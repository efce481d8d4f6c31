import {useState} from 'react';
import {useStores} from '../../providers/StoresProvider';
import {resetToDefaults} from '../../store/stores';
import {ActionButton} from '../common/ActionButton';
import {ConfirmDialog} from '../common/ConfirmDialog';

export function ResetButton() {
  const stores = useStores();
  const [asking, setAsking] = useState(false);

  function reset() {
    setAsking(false);
    resetToDefaults(stores);
    stores.notices.getState().show('Defaults restored');
  }

  return (
    <>
      <ActionButton
        kind="outlined"
        icon="restore"
        label="Reset to defaults"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title="Reset to defaults?"
        message="Your settings, style and export choices go back to how they began. Saved photos stay."
        confirmLabel="Reset"
        onConfirm={reset}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
