import {onPaper} from '../../theme/tokens';
import type {Caption} from '../caption';
import type {Foot} from './foot';
import type {Lettering, Pen} from './pen';

const TYPE = {
  title: {face: 'title', size: 136, colour: onPaper.text, tracking: -0.04},
  label: {face: 'label', size: 17, colour: onPaper.mutedText, tracking: 0.16},
  id: {face: 'number', size: 36, colour: onPaper.accentText, tracking: 0.02},
  context: {
    face: 'number',
    size: 27,
    colour: onPaper.mutedText,
    tracking: 0.01,
  },
} satisfies Record<string, Lettering>;

const BASELINE = 162;

function drawPoster(pen: Pen, width: number, caption: Caption): void {
  'worklet';
  // A large letter's side bearing would indent it from the picture's edge.
  pen.write(caption.styleName, -6, BASELINE, TYPE.title);
  pen.writeUpTo('PHOTO ID', width, BASELINE - 44, TYPE.label);
  pen.writeUpTo(caption.photoId, width, BASELINE, TYPE.id);
  if (caption.contextLine) {
    pen.fill({x: 0, y: 214, width, height: 1.5}, onPaper.outline);
    pen.write(caption.contextLine, 0, 260, TYPE.context);
  }
}

/** A gallery print on paper. */
export const poster: Foot = {
  ground: onPaper.ground,
  height: {plain: 250, withContext: 330},
  minWidth: 1000,
  draw: drawPoster,
};
