import {useRef} from 'react';
import {ScrollView, StyleSheet, View, type LayoutRectangle} from 'react-native';
import type {Thumbnails} from '../../export/previewer';
import {STYLE_IDS} from '../../glitchEngine/styleIds';
import {STYLES} from '../../glitchEngine/styles';
import type {Restyling} from '../../hooks/review/useRestyling';
import {maxContentWidth, onInk, space} from '../../theme/tokens';
import {Icon} from '../common/Icon';
import {SteadyImage} from './SteadyImage';
import {Tile} from './Tile';

interface RestyleRowProps {
  restyling: Restyling;
  thumbnails: Thumbnails;
}

export function RestyleRow({restyling, thumbnails}: RestyleRowProps) {
  const strip = useRef<ScrollView>(null);
  const chosenId = restyling.shown.recipe.styleId;
  const reveal = ({x, width}: LayoutRectangle) =>
    strip.current?.scrollTo({x: Math.max(0, x - 1.5 * width), animated: false});
  return (
    <View role="group" aria-label="Restyle" style={styles.row}>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tiles}
      >
        {STYLE_IDS.map(id => (
          <Tile
            key={id}
            name={STYLES[id].name}
            chosen={id === chosenId}
            onPress={() => restyling.chooseStyle(id)}
            onLayout={({nativeEvent}) =>
              id === chosenId && reveal(nativeEvent.layout)
            }
          >
            {thumbnails[id] && <SteadyImage uri={thumbnails[id].uri} />}
          </Tile>
        ))}
      </ScrollView>
      <View style={styles.pinned}>
        <Tile name="New pattern" onPress={restyling.drawNewPattern}>
          <Icon name="dice-5-outline" size={28} color={onInk.accentText} />
        </Tile>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: maxContentWidth,
  },
  tiles: {gap: space.xs, paddingLeft: space.m, paddingRight: space.s},
  pinned: {
    paddingLeft: space.s,
    paddingRight: space.m,
    borderLeftWidth: 1,
    borderColor: onInk.hairline,
  },
});
