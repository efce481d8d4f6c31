import {useMemo} from 'react';
import {AccessibilityInfo} from 'react-native';
import {controlsOf} from '../../ambient/ambient';
import type {CameraSession} from '../../capture/cameraSession';
import {anotherStyle, matchPlace, styleAfter} from '../../capture/styleChoice';
import type {StyleId} from '../../glitchEngine/styleIds';
import {STYLES} from '../../glitchEngine/styles';
import {useDevice} from '../../providers/DeviceProvider';
import {useStores} from '../../providers/StoresProvider';

export type StyleChoice = ReturnType<typeof useStyleChoice>;

export function useStyleChoice({senses, buzz}: CameraSession) {
  const device = useDevice();
  const {settings, notices} = useStores();

  return useMemo(() => {
    const current = () => settings.getState().lastStyleId;

    function choose(lastStyleId: StyleId): void {
      buzz('styleChange');
      notices.getState().dismiss();
      settings.getState().update({lastStyleId});
    }

    /** The control that was used doesn't name the style that it led to. */
    function chooseAloud(styleId: StyleId): void {
      choose(styleId);
      AccessibilityInfo.announceForAccessibility(STYLES[styleId].name);
    }

    return {
      choose,
      step: (steps: number) => chooseAloud(styleAfter(current(), steps)),
      random: () => chooseAloud(anotherStyle(current(), device.randomBits())),
      match(): void {
        const ambient = senses.store.getState();
        const {styleId, reason} = matchPlace(
          controlsOf(ambient),
          ambient.sight.colourfulness,
        );
        choose(styleId);
        notices.getState().show(`${reason}: ${STYLES[styleId].name}`);
      },
    };
  }, [senses, buzz, device, settings, notices]);
}
