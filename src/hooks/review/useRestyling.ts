import {useState} from 'react';
import type {Capture} from '../../capture/capture';
import {withNewPattern, withStyle} from '../../export/restyle';
import type {StyleId} from '../../glitchEngine/styleIds';
import {useDevice} from '../../providers/DeviceProvider';

export type Restyling = ReturnType<typeof useRestyling>;

export function useRestyling(taken: Capture) {
  const device = useDevice();
  const [shown, setShown] = useState(taken);
  return {
    shown,
    isAsTaken:
      shown.recipe.seed === taken.recipe.seed &&
      shown.recipe.styleId === taken.recipe.styleId,
    chooseStyle: (styleId: StyleId) => setShown(withStyle(shown, styleId)),
    drawNewPattern: () => setShown(withNewPattern(shown, device.randomBits())),
    revert: () => setShown(taken),
  };
}
