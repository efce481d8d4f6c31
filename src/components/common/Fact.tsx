import {StyleSheet, View} from 'react-native';
import {onPaper, radius, space} from '../../theme/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export interface FactProps {
  icon: IconName;
  title: string;
  tag?: string;
  text: string;
}

export function Fact({icon, title, tag, text}: FactProps) {
  return (
    <View accessible style={styles.fact}>
      <View style={styles.icon}>
        <Icon name={icon} size={22} color={onPaper.accentText} />
      </View>
      <View style={styles.words}>
        <View style={styles.head}>
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
          {tag && (
            <AppText variant="small" tone="accent" style={styles.tag}>
              {tag}
            </AppText>
          )}
        </View>
        <AppText tone="muted">{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {flexDirection: 'row', gap: space.m},
  icon: {width: 32, alignItems: 'center'},
  words: {flex: 1},
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
  },
  title: {flexShrink: 1},
  tag: {
    overflow: 'hidden',
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: radius.badge,
    backgroundColor: onPaper.accentTint,
  },
});
