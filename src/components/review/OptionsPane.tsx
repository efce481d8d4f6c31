import {useState, type PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useRoom} from '../../hooks/useRoom';
import {onInk, space} from '../../theme/tokens';
import {Icon} from '../common/Icon';
import {NoticeBar} from '../common/NoticeBar';

interface OptionsPaneProps extends PropsWithChildren {
  /** While a file is on its way, so that "Saved" is true of what is on screen. */
  locked: boolean;
}

/** Scrolls in what room the photo leaves. Notices pass here, clear of the print. */
export function OptionsPane({locked, children}: OptionsPaneProps) {
  const [room, onLayout] = useRoom();
  const [contentHeight, setContentHeight] = useState(0);
  const [scrolled, setScrolled] = useState(false);
  const hidesMore = room && contentHeight > room.height + space.l && !scrolled;
  return (
    <View onLayout={onLayout} style={styles.pane}>
      <ScrollView
        onContentSizeChange={(_, height) => setContentHeight(height)}
        onScroll={() => setScrolled(true)}
        scrollEventThrottle={100}
        style={locked && styles.locked}
        persistentScrollbar
        indicatorStyle="white"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {hidesMore && (
        <View style={styles.more}>
          <Icon name="chevron-down" size={16} color={onInk.accentText} />
        </View>
      )}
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
  locked: {opacity: 0.6, pointerEvents: 'none'},
  more: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    alignItems: 'center',
    backgroundColor: onInk.ground,
    boxShadow: `0 -6px 6px ${onInk.ground}`,
    pointerEvents: 'none',
  },
  content: {gap: space.m, paddingTop: space.s, paddingBottom: space.l},
});
