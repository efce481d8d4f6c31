import type {Caption} from '../caption';
import type {Pen} from './pen';

/**
 * What a layout prints under the picture. It is designed once, in units of its
 * own, and scaled to the room that the plan leaves for it.
 */
export interface Foot {
  ground: string;
  height: {plain: number; withContext: number};
  /** What it needs with the longest names. It is given at least this. */
  minWidth: number;
  /** A worklet. */
  draw: (pen: Pen, width: number, caption: Caption) => void;
}
