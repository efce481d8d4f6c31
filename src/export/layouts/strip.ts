import type {ControlState} from '../../ambient/controls';
import {onInk} from '../../theme/tokens';
import type {Caption} from '../caption';
import type {Box} from '../printPlan';
import type {Foot} from './foot';
import type {Lettering, Pen} from './pen';

const TYPE = {
  title: {face: 'title', size: 27, colour: onInk.text, tracking: -0.03},
  id: {face: 'number', size: 12, colour: onInk.accentText, tracking: 0.06},
  label: {face: 'label', size: 8.5, colour: onInk.mutedText, tracking: 0.06},
  letter: {face: 'title', size: 11, colour: onInk.mutedText, tracking: 0},
  value: {face: 'number', size: 11, colour: onInk.text, tracking: 0},
  level: {face: 'number', size: 27, colour: onInk.text, tracking: -0.03},
  context: {face: 'number', size: 11, colour: onInk.mutedText, tracking: 0.02},
} satisfies Record<string, Lettering>;

const PADDING = 20;
const PANEL_HEIGHT = 42;
const WIDTHS = {name: 120, bands: 116, level: 76};
const NARROWEST_GAP = 28;
const RULE = 0.8;

/** Where large type stands, so that its capitals reach the panel's top. */
const LARGE_BASELINE = 22;

const LAMP_PITCH = 5;
const BAND_LAMPS = 8;

function drawName(pen: Pen, panel: Box, caption: Caption): void {
  'worklet';
  pen.write(caption.styleName, panel.x, panel.y + LARGE_BASELINE, TYPE.title);
  pen.write(caption.photoId, panel.x + 1, panel.y + panel.height, TYPE.id);
}

function drawMeters(pen: Pen, panel: Box, controls: ControlState): void {
  'worklet';
  const readings = {N: controls.noise, L: controls.light, M: controls.motion};
  const lamps = Math.floor((panel.width - 38) / LAMP_PITCH);
  Object.entries(readings).forEach(([letter, reading], row) => {
    const baseline = panel.y + 8 + row * 17;
    const value = String(Math.round(reading * 100));
    pen.write(letter, panel.x, baseline, TYPE.letter);
    pen.writeUpTo(value, panel.x + panel.width, baseline, TYPE.value);
    for (let lamp = 0; lamp < lamps; lamp++) {
      const x = panel.x + 16 + lamp * LAMP_PITCH;
      const lit = lamp < Math.round(reading * lamps);
      const colour = lit ? onInk.accentText : onInk.hairline;
      pen.fill({x, y: baseline - 8, width: 3, height: 8}, colour, 0.7);
    }
  });
}

function drawBands(pen: Pen, panel: Box, controls: ControlState): void {
  'worklet';
  const shares = {
    BASS: controls.bass,
    MID: controls.mid,
    TREBLE: controls.treble,
  };
  // Without a microphone the bands are neutral values, not readings.
  const litColour = controls.micAvailable ? onInk.accentText : onInk.outline;
  const width = 35;
  Object.entries(shares).forEach(([name, share], column) => {
    const x = panel.x + (column * (panel.width - width)) / 2;
    const indent = (width - pen.widthOf(name, TYPE.label)) / 2;
    pen.write(name, x + indent, panel.y + panel.height, TYPE.label);
    for (let lamp = 0; lamp < BAND_LAMPS; lamp++) {
      const y = panel.y + (BAND_LAMPS - 1 - lamp) * 3.9;
      const lit = lamp < Math.round(share * BAND_LAMPS);
      const colour = lit ? litColour : onInk.hairline;
      pen.fill({x, y, width, height: 2.4}, colour, 0.7);
    }
  });
}

function drawLevel(pen: Pen, panel: Box, controls: ControlState): void {
  'worklet';
  const baseline = panel.y + LARGE_BASELINE;
  const foot = panel.y + panel.height;
  if (!controls.micAvailable) {
    pen.write('—', panel.x, baseline, TYPE.level);
    pen.write('SOUND OFF', panel.x, foot, TYPE.label);
    return;
  }
  const level = String(Math.round(controls.levelDb)).replace('-', '−');
  const unitAt = panel.x + pen.widthOf(level, TYPE.level) + 4;
  pen.write(level, panel.x, baseline, TYPE.level);
  pen.write('dB', unitAt, baseline, TYPE.value);
  pen.write('RELATIVE LEVEL', panel.x, foot, TYPE.label);
}

function drawStrip(pen: Pen, width: number, caption: Caption): void {
  'worklet';
  const inner = width - 2 * PADDING;
  const free = inner - WIDTHS.name - WIDTHS.bands - WIDTHS.level;
  const metersWidth = Math.min(free - 3 * NARROWEST_GAP, free * 0.6);
  const gap = (free - metersWidth) / 3;

  let x = PADDING;
  const nextPanel = (panelWidth: number): Box => {
    const panel = {x, y: 17, width: panelWidth, height: PANEL_HEIGHT};
    if (x > PADDING) {
      pen.fill({...panel, x: x - gap / 2, width: RULE}, onInk.hairline);
    }
    x += panelWidth + gap;
    return panel;
  };
  drawName(pen, nextPanel(WIDTHS.name), caption);
  drawMeters(pen, nextPanel(metersWidth), caption.controls);
  drawBands(pen, nextPanel(WIDTHS.bands), caption.controls);
  drawLevel(pen, nextPanel(WIDTHS.level), caption.controls);

  if (caption.contextLine) {
    pen.fill({x: PADDING, y: 70, width: inner, height: RULE}, onInk.hairline);
    pen.write(caption.contextLine, PADDING + 1, 88, TYPE.context);
  }
}

/** An instrument's read-out on ink. */
export const strip: Foot = {
  ground: onInk.ground,
  height: {plain: 76, withContext: 100},
  minWidth: 560,
  draw: drawStrip,
};
