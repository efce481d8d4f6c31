import {useCallback, useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import type {Preferences} from '../../capture/preferences';
import {useStores} from '../../providers/StoresProvider';

export function usePreferences(): () => Preferences {
  const {settings} = useStores();
  const reduceMotion = useRef(useReducedMotion());

  useEffect(() => {
    const changes = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      isOn => (reduceMotion.current = isOn),
    );
    return () => changes.remove();
  }, []);

  return useCallback(() => {
    const {lastStyleId, strength, sensorResponse, autoSensitivity, haptics} =
      settings.getState();
    return {
      look: {styleId: lastStyleId, strength},
      sensorResponse,
      autoSensitivity,
      haptics,
      reduceMotion: reduceMotion.current,
    };
  }, [settings]);
}
