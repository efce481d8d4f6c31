import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {maxContentWidth, space} from '../../theme/tokens';
import {Ground} from './Ground';
import {NoticeBar} from './NoticeBar';

interface PageProps {
  /** Header and footer stay in reach while the rest scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A column of cards on paper. */
export function Page({header, footer, children}: PageProps) {
  const insets = useSafeAreaInsets();
  const aboveDock = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = aboveDock ? 0 : insets.bottom;
  return (
    <Ground tone="paper" style={{paddingTop: insets.top, paddingBottom}}>
      {header && <View style={styles.column}>{header}</View>}
      <View style={styles.body}>
        <ScrollView
          tabIndex={0}
          contentContainerStyle={[styles.column, styles.content]}
        >
          {children}
        </ScrollView>
        <NoticeBar />
      </View>
      {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
    </Ground>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: maxContentWidth,
    paddingHorizontal: space.m,
  },
  body: {flex: 1},
  content: {flexGrow: 1, gap: space.m, paddingVertical: space.s},
  footer: {gap: space.s, paddingVertical: space.s},
});
