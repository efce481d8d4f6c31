import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import type {Size} from '../../glitchEngine/geometry';
import type {BurstThumbnail} from '../../hooks/camera/useBurst';
import {onInk, radius, space} from '../../theme/tokens';
import {MAX_TEXT_SCALE} from '../camera/chrome';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

const BORDER = 2;
const MAT = 4;
const CAPTION = 34;

/** What a tile adds around its picture. */
export const TILE_TRIM: Size = {
  width: 2 * (BORDER + MAT),
  height: 2 * BORDER + MAT + CAPTION,
};

interface BurstTileProps {
  place: number;
  photoId: string;
  /** Undefined until it is drawn, and null if it can't be. */
  thumbnail: BurstThumbnail | null | undefined;
  pictureSize: Size;
  chosen: boolean;
  onPress(): void;
}

export function BurstTile({
  place,
  photoId,
  thumbnail,
  pictureSize,
  chosen,
  onPress,
}: BurstTileProps) {
  return (
    <Touchable
      role="radio"
      aria-label={`Photo ${place}, ${photoId}`}
      aria-checked={chosen}
      aria-busy={thumbnail === undefined}
      onPress={onPress}
      style={[styles.tile, chosen && styles.chosen]}
    >
      <View aria-hidden style={[styles.picture, pictureSize]}>
        {thumbnail === undefined && <ActivityIndicator color={onInk.outline} />}
        {thumbnail === null && (
          <AppText variant="caption" tone="muted">
            No preview
          </AppText>
        )}
        {thumbnail && (
          <Image
            source={{uri: thumbnail.uri}}
            resizeMode="contain"
            style={pictureSize}
          />
        )}
      </View>
      <View style={styles.caption}>
        <AppText
          variant="number"
          tone={chosen ? 'accent' : 'muted'}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {photoId}
        </AppText>
        <Icon
          name={chosen ? 'check-circle' : 'circle-outline'}
          size={20}
          color={chosen ? onInk.accentText : onInk.outline}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    padding: MAT,
    paddingBottom: 0,
    borderRadius: radius.card,
    borderWidth: BORDER,
    borderColor: onInk.raised,
    backgroundColor: onInk.raised,
  },
  chosen: {borderColor: onInk.accentText, backgroundColor: onInk.accentTint},
  picture: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: onInk.ground,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: CAPTION,
    paddingHorizontal: space.xs,
  },
});
