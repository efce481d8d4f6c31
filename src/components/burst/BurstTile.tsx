import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import type {Size} from '../../glitchEngine/geometry';
import type {BurstThumbnail} from '../../hooks/camera/useBurst';
import {onInk, radius, scrim, space} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

const BORDER = 2;
const MAT = 4;
const CAPTION = 30;

/** The widest ID then still fits one line of a small phone's tile. */
const MAX_ID_SCALE = 1.2;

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
        <View style={[styles.mark, chosen && styles.ticked]}>
          {chosen && <Icon name="check-bold" size={16} color={onInk.ground} />}
        </View>
      </View>
      <View style={[styles.caption, {width: pictureSize.width}]}>
        <AppText
          variant="number"
          tone={chosen ? 'accent' : 'muted'}
          maxFontSizeMultiplier={MAX_ID_SCALE}
        >
          {photoId}
        </AppText>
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
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: onInk.ground,
  },
  mark: {
    position: 'absolute',
    top: space.s,
    right: space.s,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: BORDER,
    borderColor: onInk.text,
    boxShadow: `0 0 3px ${scrim}`,
  },
  ticked: {borderColor: onInk.accentText, backgroundColor: onInk.accentText},
  caption: {height: CAPTION, alignItems: 'center', justifyContent: 'center'},
});
