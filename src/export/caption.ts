import type {ControlState} from '../ambient/controls';
import type {ContextCues} from '../ambient/cues';
import type {Capture} from '../capture/capture';
import {STYLES} from '../glitchEngine/styles';

/** All that a layout prints. It is plain data, so it crosses threads. */
export interface Caption {
  styleName: string;
  photoId: string;
  controls: ControlState;
  contextLine: string | null;
}

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

const twoDigits = (value: number) => String(value).padStart(2, '0');

function headingText(degrees: number | null): string {
  if (degrees === null) {
    return '—';
  }
  const point = COMPASS_POINTS[Math.round(degrees / 45) % 8];
  return `${Math.round(degrees) % 360}° ${point}`;
}

function contextLineFor({timestamp, moonName, headingDeg}: ContextCues) {
  return [
    `${timestamp.getDate()} ${MONTHS[timestamp.getMonth()]} ${timestamp.getFullYear()}`,
    `${twoDigits(timestamp.getHours())}:${twoDigits(timestamp.getMinutes())}`,
    moonName,
    `Heading ${headingText(headingDeg)}`,
  ].join('  ·  ');
}

export function captionFor(
  {id, recipe, cues}: Pick<Capture, 'id' | 'recipe' | 'cues'>,
  withContext: boolean,
): Caption {
  return {
    styleName: STYLES[recipe.styleId].name,
    photoId: id,
    controls: recipe.controls,
    contextLine: withContext ? contextLineFor(cues) : null,
  };
}
