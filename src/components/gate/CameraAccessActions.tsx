import {useOpenSystemSettings} from '../../hooks/useOpenSystemSettings';
import {useAccess} from '../../hooks/useStores';
import {ActionButton} from '../common/ActionButton';

export function CameraAccessActions() {
  const askable = useAccess(access => !access.refused.camera);
  const ask = useAccess(access => access.ask);
  const openSystemSettings = useOpenSystemSettings();
  return (
    <>
      {askable && (
        // One-time grants lapse together, so the microphone is asked for too.
        <ActionButton
          label="Allow camera"
          onPress={() => ask('camera', 'microphone')}
        />
      )}
      <ActionButton
        label="Open system settings"
        kind={askable ? 'outlined' : 'filled'}
        onPress={openSystemSettings}
      />
    </>
  );
}
