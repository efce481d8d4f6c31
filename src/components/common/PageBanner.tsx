import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleId} from '../../glitchEngine/styleIds';
import {sampleRecipe, useSamplePictures} from '../../hooks/useSamplePictures';
import {onPaper, radius, space} from '../../theme/tokens';
import {AppText} from './AppText';
import {SamplePicture} from './SamplePicture';

const PICTURE_WIDTH = 900;
const FILLET = radius.card;

interface PageBannerProps {
  title: string;
  styleId: StyleId;
  noise?: number;
  /** Takes the height that a short page leaves free. */
  grows?: boolean;
  focus?: number;
}

/** The title sits in a notch of paper, so it is legible whatever is drawn. */
export function PageBanner({
  title,
  styleId,
  noise = 0.15,
  grows,
  focus,
}: PageBannerProps) {
  const recipes = useMemo(
    () => [sampleRecipe(styleId, {noise})],
    [styleId, noise],
  );
  const [uri] = useSamplePictures(recipes, PICTURE_WIDTH);
  return (
    <View style={[styles.banner, grows && styles.growing]}>
      <SamplePicture uri={uri} focus={focus} style={styles.picture} />
      <Fillet />
      <View style={styles.foot}>
        <View style={styles.notch}>
          <AppText role="heading" variant="display" maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
        </View>
        <Fillet />
      </View>
    </View>
  );
}

/** Rounds a corner of the picture where the notch cuts into it. */
function Fillet() {
  return (
    <View style={styles.fillet}>
      <View style={styles.filletRing} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 188,
    justifyContent: 'flex-end',
    paddingTop: 2 * space.xl,
  },
  growing: {flexGrow: 1, minHeight: 0},
  picture: {...StyleSheet.absoluteFill, borderRadius: radius.banner},
  foot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingRight: radius.banner,
  },
  notch: {
    flexShrink: 1,
    paddingTop: space.s,
    paddingLeft: space.xs,
    paddingRight: space.l,
    borderTopRightRadius: FILLET,
    backgroundColor: onPaper.ground,
  },
  fillet: {
    width: FILLET,
    height: FILLET,
    overflow: 'hidden',
    // Overlaps the notch, so that rounding leaves no seam.
    marginLeft: -0.5,
    marginBottom: -0.5,
  },
  filletRing: {
    position: 'absolute',
    left: -FILLET,
    bottom: -FILLET,
    width: 4 * FILLET,
    height: 4 * FILLET,
    borderRadius: 2 * FILLET,
    borderWidth: FILLET,
    borderColor: onPaper.ground,
  },
});
