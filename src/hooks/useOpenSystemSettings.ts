import {useDevice} from '../providers/DeviceProvider';
import {useNotices} from './useStores';

export function useOpenSystemSettings(): () => void {
  const {permissions} = useDevice();
  const show = useNotices(notices => notices.show);
  return () =>
    permissions
      .openSystemSettings()
      .catch(() =>
        show(
          "Couldn't open system settings. Find Glitch Camera there yourself.",
        ),
      );
}
