import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {onPaper, radius, space} from '../../theme/tokens';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';

interface CardProps {
  icon?: IconName;
  title?: string;
  /** Each child is a row, with a hairline between two. */
  children: ReactNode;
}

export function Card({icon, title, children}: CardProps) {
  return (
    <View style={styles.card}>
      {title && (
        <View style={styles.head}>
          {icon && <IconBadge name={icon} />}
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={1.7}
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
      )}
      {Children.map(
        children,
        (row, index) =>
          row && (
            <View style={[styles.row, index > 0 && styles.ruled]}>{row}</View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: onPaper.hairline,
    backgroundColor: onPaper.raised,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingTop: space.m,
  },
  title: {flex: 1},
  row: {paddingVertical: space.m},
  ruled: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: onPaper.hairline,
  },
});
