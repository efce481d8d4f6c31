import {StyleSheet, View} from 'react-native';
import {STYLE_IDS} from '../../glitchEngine/styleIds';
import {STYLES} from '../../glitchEngine/styles';
import {sampleRecipe, useSamplePictures} from '../../hooks/useSamplePictures';
import {radius, space} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {SamplePicture} from '../common/SamplePicture';

const THUMBNAIL_WIDTH = 84;
const RECIPES = STYLE_IDS.map(id => sampleRecipe(id, {noise: 0.25}));

export function StylesCard() {
  const uris = useSamplePictures(RECIPES, 3 * THUMBNAIL_WIDTH);
  return (
    <Card icon="palette-swatch-variant" title="Nine styles">
      {STYLE_IDS.map((id, index) => (
        <View key={id} accessible style={styles.row}>
          <SamplePicture uri={uris[index]} style={styles.thumbnail} />
          <View style={styles.words}>
            <AppText variant="heading">{STYLES[id].name}</AppText>
            <AppText tone="muted">{STYLES[id].guide}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: space.m},
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    aspectRatio: 3 / 4,
    borderRadius: radius.control,
  },
  words: {flex: 1, gap: 2},
});
