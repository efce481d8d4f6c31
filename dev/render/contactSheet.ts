import {parseArgs} from 'node:util';
import {STYLE_IDS} from '../../src/glitchEngine/styleIds';
import {STYLES} from '../../src/glitchEngine/styles';
import {inAndOut, runCommand, seedFrom, writePicture} from './commandLine';
import type {Sheet} from './drawSheet';
import {withTool} from './openTool';

const USAGE = 'npm run contact-sheet -- IN --out OUT.jpg [--seed 7]';

const ROOMS = Object.entries({
  quiet: {},
  talk: {noise: 0.25, bass: 0.25, mid: 0.7, treble: 0.05},
  loud: {noise: 0.9, bass: 0.45, mid: 0.35, treble: 0.2},
  moving: {noise: 0.05, motion: 0.5},
});

runCommand(async () => {
  const parsed = parseArgs({
    allowPositionals: true,
    options: {out: {type: 'string'}, seed: {type: 'string', default: '7'}},
  });
  const {photo, out} = inAndOut(parsed, ['.jpg', '.jpeg'], USAGE);
  const sheet: Sheet = {
    cells: STYLE_IDS.flatMap(styleId =>
      ROOMS.map(([room, controls]) => ({
        label: `${STYLES[styleId].name}, ${room}`,
        styleId,
        controls,
      })),
    ),
    columns: ROOMS.length,
    longSide: 800,
    seed: seedFrom(parsed.values.seed),
  };
  writePicture(
    out,
    await withTool('dev/render/page.ts', page =>
      page.evaluate(args => renderTools.drawSheet(...args), [
        photo,
        sheet,
      ] as const),
    ),
  );
  console.log(out);
});
