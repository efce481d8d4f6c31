import {StyleSheet, View} from 'react-native';
import {sampleRecipe, useSamplePictures} from '../../hooks/useSamplePictures';
import {radius, space} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {SamplePicture} from '../common/SamplePicture';

const PICTURE_WIDTH = 480;

const CONTROLS = [
  {
    title: 'Noise',
    icon: 'waveform',
    text: 'Sound disturbs the picture: the louder, the more it breaks up. Bass, mid and treble each reshape the pattern.',
    tip: 'Noise is measured against the last ten seconds of the room. A steady hum soon reads near zero, while a clap or a voice stands out.',
    examples: [
      {caption: 'Quiet', recipe: sampleRecipe('static', {noise: 0})},
      {caption: 'Loud', recipe: sampleRecipe('static', {noise: 0.9})},
    ],
  },
  {
    title: 'Light',
    icon: 'white-balance-sunny',
    text: 'The brightness of the scene sets tone and contrast. Dim places come out soft, and bright ones hard.',
    tip: 'Light is read through the lens, so turning towards a lamp or a shadow changes it.',
    examples: [
      {caption: 'Dim', recipe: sampleRecipe('tape', {light: 0})},
      {caption: 'Bright', recipe: sampleRecipe('tape', {light: 1})},
    ],
  },
  {
    title: 'Motion',
    icon: 'motion-outline',
    text: 'Movement sets the pattern going and leaves trails. Both count: what moves in the scene, and how you move the phone.',
    tip: 'Hold still to keep the scene sharp while passers-by leave ghosts, or sweep the phone to smear it all.',
    examples: [
      {caption: 'Still', recipe: sampleRecipe('prism', {motion: 0})},
      {caption: 'Moving', recipe: sampleRecipe('prism', {motion: 0.9})},
    ],
  },
] as const;

const RECIPES = CONTROLS.flatMap(({examples}) =>
  examples.map(({recipe}) => recipe),
);

export function ControlCards() {
  const uris = useSamplePictures(RECIPES, PICTURE_WIDTH);
  return CONTROLS.map(({title, icon, text, tip, examples}) => (
    <Card key={title} icon={icon} title={title}>
      <View style={styles.body}>
        <AppText>{text}</AppText>
        <View style={styles.pair}>
          {examples.map(({caption, recipe}) => (
            <View
              key={caption}
              accessible
              role="img"
              aria-label={`Example: ${caption}`}
              style={styles.example}
            >
              <SamplePicture
                uri={uris[RECIPES.indexOf(recipe)]}
                style={styles.picture}
              />
              <AppText variant="number">{caption}</AppText>
            </View>
          ))}
        </View>
        <AppText variant="caption" tone="muted">
          {tip}
        </AppText>
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  body: {gap: space.m},
  pair: {flexDirection: 'row', gap: space.s},
  example: {flex: 1, gap: space.xs},
  picture: {aspectRatio: 1, borderRadius: radius.control},
});
