import {meanColour, paintPicture} from './pictures';

const COLOURS = {
  red: [200, 50, 50],
  green: [50, 180, 60],
  blue: [50, 70, 200],
  yellow: [220, 200, 60],
};

/** The card's quarters, in reading order. */
export const CARD = Object.keys(COLOURS);

/** Four colours that show which way up it is. A white bar may stand at `barAt`. */
export function paintCard(width, height, barAt) {
  return paintPicture(width, height, (x, y) =>
    Math.abs(x - barAt) < 0.04
      ? [255, 255, 255]
      : COLOURS[CARD[Math.floor(2 * x) + 2 * Math.floor(2 * y)]],
  );
}

/** Names the card colour nearest to each quarter of a picture. */
export function quartersOf(picture) {
  return CARD.map((_, index) => {
    const [left, top] = [(index % 2) / 2, Math.floor(index / 2) / 2];
    const seen = meanColour(picture, {
      left,
      top,
      right: left + 0.5,
      bottom: top + 0.5,
    });
    const distance = name =>
      Math.hypot(
        ...seen.map((value, channel) => value - COLOURS[name][channel]),
      );
    return CARD.toSorted((one, other) => distance(one) - distance(other))[0];
  });
}
