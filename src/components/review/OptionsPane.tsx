import {useRef, type PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {onInk, space} from '../../theme/tokens';
import {NoticeBar} from '../common/NoticeBar';

/** Scrolls in what room the photo leaves. Notices pass here, clear of the print. */
export function OptionsPane({children}: PropsWithChildren) {
  const list = useRef<ScrollView>(null);
  return (
    <View style={styles.pane}>
      <ScrollView
        ref={list}
        onContentSizeChange={() => list.current?.flashScrollIndicators()}
        persistentScrollbar
        indicatorStyle="white"
        contentContainerStyle={styles.content}
      >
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
  content: {gap: space.m, paddingTop: space.s, paddingBottom: space.l},
});
