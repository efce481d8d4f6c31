import {useOpenSystemSettings} from '../../hooks/useOpenSystemSettings';
import {useAccess} from '../../hooks/useStores';
import {LinkRow} from './LinkRow';

/** The way back for someone who refused sound, or whose one-time grant lapsed. */
export function MicrophoneRow() {
  const refused = useAccess(access => access.refused.microphone);
  const ask = useAccess(access => access.ask);
  const openSystemSettings = useOpenSystemSettings();
  return (
    <LinkRow
      label="Allow microphone"
      description={
        refused
          ? 'Noise stays at zero. Opens system settings.'
          : 'Noise stays at zero without it.'
      }
      onPress={refused ? openSystemSettings : () => ask('microphone')}
    />
  );
}
