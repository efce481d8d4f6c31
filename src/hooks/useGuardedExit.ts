import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/** System Back only calls `onBack`. The screen closes by the function given, once. */
export function useGuardedExit(onBack: () => void) {
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);

  usePreventRemove(!exit, onBack);

  useEffect(() => {
    if (exit) {
      navigation.dispatch(exit);
    }
  }, [exit, navigation]);

  return (action: NavigationAction = CommonActions.goBack()) =>
    setExit(first => first ?? action);
}
