import type {Pen} from '../feeds/feed';
import {along, fill, outline, type Ink, type Point, type Random} from './pen';

export function drawPine(
  pen: Pen,
  ink: Ink,
  [x, y]: Point,
  height: number,
  random: Random,
): void {
  const tiers = Math.round(Math.sqrt(height) * 1.1);
  const boughs = (side: number) =>
    along(tiers, (share): Point[] => {
      const reach = side * height * (0.025 + 0.19 * share) * random(0.72, 1.15);
      const level =
        y - height * (0.9 - 0.82 * share + random(-0.2, 0.2) / tiers);
      return [
        [x + reach, level],
        [x + reach * 0.42, level - (0.16 * height) / tiers],
      ];
    }).flat();
  fill(
    pen,
    ink,
    outline([
      [x, y - height],
      ...boughs(1),
      [x, y + 2],
      ...boughs(-1).reverse(),
    ]),
  );
}
