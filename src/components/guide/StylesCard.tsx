import {StyleSheet, Text, View} from 'react-native';
import {STYLE_IDS} from '../../glitchEngine/styleIds';
import {STYLES} from '../../glitchEngine/styles';
import {sampleRecipe, useSamplePictures} from '../../hooks/useSamplePictures';
import {fonts, onPaper, radius, space} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {SamplePicture} from '../common/SamplePicture';

const PICTURE_WIDTH = 600;
const RECIPES = STYLE_IDS.map(id => sampleRecipe(id, {noise: 0.2}));

function stressControls(line: string) {
  return line.split(/\b(Noise|Light|Motion)\b/).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} style={styles.control}>
        {part}
      </Text>
    ),
  );
}

export function StylesCard() {
  const uris = useSamplePictures(RECIPES, PICTURE_WIDTH);
  return (
    <Card icon="palette-swatch-variant" title="Nine styles">
      {STYLE_IDS.map((id, index) => (
        <View key={id} accessible style={styles.row}>
          <SamplePicture
            uri={uris[index]}
            focus={22}
            style={[styles.half, styles.picture]}
          />
          <View style={styles.half}>
            <AppText variant="heading">{STYLES[id].name}</AppText>
            <AppText tone="muted">{stressControls(STYLES[id].guide)}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.l,
    rowGap: space.s,
    paddingVertical: space.xs,
  },
  // Stacked on a phone, side by side on a tablet.
  half: {flexGrow: 1, flexBasis: 240, gap: 2},
  picture: {height: 140, borderRadius: radius.control},
  control: {fontFamily: fonts.label, color: onPaper.text},
});
