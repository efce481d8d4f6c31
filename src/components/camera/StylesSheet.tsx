import {useRef} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import type {CameraSession} from '../../capture/cameraSession';
import {STYLE_IDS} from '../../glitchEngine/styleIds';
import {useSceneThumbnails} from '../../hooks/camera/useSceneThumbnails';
import type {StyleChoice} from '../../hooks/camera/useStyleChoice';
import {useSettings} from '../../hooks/useStores';
import {onInk, space} from '../../theme/tokens';
import {ActionButton} from '../common/ActionButton';
import {Sheet} from './Sheet';
import {StyleRow} from './StyleRow';

/** Enough to show that the list goes on above the chosen style. */
const ROOM_ABOVE_CHOSEN = 96;

interface StylesSheetProps {
  session: CameraSession;
  choice: StyleChoice;
  onClosed(): void;
}

export function StylesSheet({session, choice, onClosed}: StylesSheetProps) {
  const current = useSettings(settings => settings.lastStyleId);
  const thumbnails = useSceneThumbnails(session);
  const list = useRef<ScrollView>(null);

  function reveal({nativeEvent: {layout}}: LayoutChangeEvent): void {
    const y = Math.max(0, layout.y - ROOM_ABOVE_CHOSEN);
    list.current?.scrollTo({y, animated: false});
  }

  return (
    <Sheet title="Styles" onClosed={onClosed}>
      {closeAfter => (
        <>
          <ScrollView
            ref={list}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.list}
          >
            {STYLE_IDS.map((styleId, index) => (
              <StyleRow
                key={styleId}
                styleId={styleId}
                thumbnailUri={thumbnails[index]}
                chosen={styleId === current}
                onLayout={styleId === current ? reveal : undefined}
                onPress={() => closeAfter(() => choice.choose(styleId))}
              />
            ))}
          </ScrollView>
          <View style={styles.actions}>
            <ActionButton
              kind="outlined"
              icon="dice-5-outline"
              label="Random"
              onPress={() => closeAfter(choice.random)}
              style={styles.action}
            />
            <ActionButton
              icon="auto-fix"
              label="Match this place"
              onPress={() => closeAfter(choice.match)}
              style={styles.action}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: space.m, paddingBottom: space.s},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    padding: space.m,
    borderTopWidth: 1,
    borderColor: onInk.hairline,
  },
  action: {flexGrow: 1},
});
