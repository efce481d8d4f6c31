import {useRef} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import type {Thumbnails} from '../../export/previewer';
import {STYLE_IDS} from '../../glitchEngine/styleIds';
import {STYLES} from '../../glitchEngine/styles';
import type {Restyling} from '../../hooks/review/useRestyling';
import {space} from '../../theme/tokens';
import {ActionButton} from '../common/ActionButton';
import {layout} from './layout';
import {StyleTile} from './StyleTile';

interface RestyleRowProps {
  restyling: Restyling;
  thumbnails: Thumbnails;
}

export function RestyleRow({restyling, thumbnails}: RestyleRowProps) {
  const row = useRef<ScrollView>(null);
  const chosenId = restyling.shown.recipe.styleId;
  const reveal = ({nativeEvent: {layout: tile}}: LayoutChangeEvent) =>
    row.current?.scrollTo({
      x: Math.max(0, tile.x - 2 * tile.width),
      animated: false,
    });
  return (
    <View role="group" aria-label="Restyle">
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tiles}
      >
        {STYLE_IDS.map(styleId => (
          <StyleTile
            key={styleId}
            name={STYLES[styleId].name}
            uri={thumbnails[styleId]?.uri}
            chosen={styleId === chosenId}
            onPress={() => restyling.chooseStyle(styleId)}
            onLayout={event => styleId === chosenId && reveal(event)}
          />
        ))}
      </ScrollView>
      <View style={[layout.column, layout.spread, styles.buttons]}>
        <ActionButton
          kind="text"
          icon="dice-5-outline"
          label="New pattern"
          onPress={restyling.drawNewPattern}
        />
        <ActionButton
          kind="text"
          icon="undo-variant"
          label="As taken"
          disabled={restyling.isAsTaken}
          onPress={restyling.revert}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: space.m,
  },
  buttons: {flexWrap: 'wrap', paddingHorizontal: space.xs},
});
