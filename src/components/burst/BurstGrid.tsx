import {StyleSheet, View} from 'react-native';
import type {Capture} from '../../capture/capture';
import type {Size} from '../../glitchEngine/geometry';
import type {BurstThumbnail} from '../../hooks/camera/useBurst';
import {PORTRAIT_RATIO} from '../../hooks/camera/useLivePicture';
import {largestWithin, useRoom} from '../../hooks/useRoom';
import {space} from '../../theme/tokens';
import {BurstTile, TILE_TRIM} from './BurstTile';

const GAP = space.s;

const ROW_STARTS = [0, 2];

function roomForPicture({width, height}: Size): Size {
  return {
    width: (width - GAP) / 2 - TILE_TRIM.width,
    height: (height - GAP) / 2 - TILE_TRIM.height,
  };
}

interface BurstGridProps {
  captures: Capture[];
  thumbnails: (BurstThumbnail | null)[];
  chosen: Capture | undefined;
  onChoose(capture: Capture): void;
}

/** Two by two, as large as fits, so that all four can be compared at once. */
export function BurstGrid({
  captures,
  thumbnails,
  chosen,
  onChoose,
}: BurstGridProps) {
  const [room, onLayout] = useRoom();
  const ratio = thumbnails[0]?.ratio ?? PORTRAIT_RATIO;
  return (
    <View
      role="radiogroup"
      aria-label="Burst"
      onLayout={onLayout}
      style={styles.grid}
    >
      {room &&
        ROW_STARTS.map(start => (
          <View key={start} style={styles.row}>
            {captures.slice(start, start + 2).map((capture, column) => (
              <BurstTile
                key={capture.originalUri}
                place={start + column + 1}
                photoId={capture.id}
                thumbnail={thumbnails[start + column]}
                pictureSize={largestWithin(roomForPicture(room), ratio)}
                chosen={capture === chosen}
                onPress={() => onChoose(capture)}
              />
            ))}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flex: 1, justifyContent: 'center', gap: GAP},
  row: {flexDirection: 'row', justifyContent: 'center', gap: GAP},
});
