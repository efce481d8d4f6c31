import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {maxContentWidth, space} from '../../theme/tokens';
import {Ground} from './Ground';
import {NoticeBar} from './NoticeBar';

interface PageProps {
  children: ReactNode;
  /** Stays in reach under the part that scrolls. */
  footer?: ReactNode;
}

/** A column of cards on paper. */
export function Page({children, footer}: PageProps) {
  const insets = useSafeAreaInsets();
  // Under a tab the dock already keeps clear of the home bar.
  const underTab = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = underTab ? space.xs : Math.max(insets.bottom, space.l);
  return (
    <Ground tone="paper" style={{paddingTop: insets.top}}>
      <View style={styles.body}>
        <ScrollView
          tabIndex={0}
          contentContainerStyle={[pageColumn, styles.content]}
        >
          {children}
        </ScrollView>
        <NoticeBar />
      </View>
      {footer && (
        <View style={[pageColumn, styles.footer, {paddingBottom}]}>
          {footer}
        </View>
      )}
    </Ground>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: maxContentWidth,
    gap: space.m,
    padding: space.m,
  },
  body: {flex: 1},
  content: {flexGrow: 1},
  footer: {gap: space.s},
});

export const pageColumn = styles.column;
