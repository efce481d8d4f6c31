import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {onInk, space} from '../../theme/tokens';
import {NoticeBar} from '../common/NoticeBar';

/** Scrolls in what room the photo leaves. Notices pass here, clear of the print. */
export function OptionsPane({children}: PropsWithChildren) {
  return (
    <View style={styles.pane}>
      <ScrollView indicatorStyle="white" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <NoticeBar />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: onInk.raised,
  },
  content: {paddingTop: space.m, paddingBottom: space.l},
});
