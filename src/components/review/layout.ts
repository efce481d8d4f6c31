import {StyleSheet} from 'react-native';
import {maxContentWidth, space} from '../../theme/tokens';

/** The parts that don't scroll grow only as far as leaves the options room. */
export const MAX_FIXED_TEXT_SCALE = 1.3;

export const layout = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: maxContentWidth,
    paddingHorizontal: space.l,
  },
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
});
