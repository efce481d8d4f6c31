import {StyleSheet} from 'react-native';
import {radius, scrim, space} from '../../theme/tokens';

/** Camera doesn't scroll, so its labels grow only as far as leaves it a picture. */
export const MAX_TEXT_SCALE = 1.3;

export const overPicture = StyleSheet.create({
  /** A passing read-out at the top of the picture. */
  pill: {
    position: 'absolute',
    top: space.m,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: scrim,
    pointerEvents: 'none',
  },
});
