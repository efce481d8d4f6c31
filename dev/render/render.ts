import {parseArgs} from 'node:util';
import {CROPS, LAYOUTS, QUALITIES} from '../../src/export/options';
import {STYLE_IDS} from '../../src/glitchEngine/styleIds';
import {
  fraction,
  inAndOut,
  oneOf,
  runCommand,
  seedFrom,
  writePicture,
} from './commandLine';
import {withTool} from './openTool';
import type {RenderRequest} from './renderPhoto';

const USAGE =
  'npm run render -- IN --out OUT.png|jpg [--style tape] [--noise 0.8] [--light 0.5] [--motion 0] [--seed 7] [--quality maximum] [--crop 4:5] [--layout poster] [--context-line] [--no-watermark]';

runCommand(async () => {
  const parsed = parseArgs({
    allowPositionals: true,
    options: {
      help: {type: 'boolean'},
      out: {type: 'string'},
      style: {type: 'string', default: 'static'},
      noise: {type: 'string', default: '0'},
      light: {type: 'string'},
      motion: {type: 'string', default: '0'},
      seed: {type: 'string', default: '7'},
      quality: {type: 'string', default: 'high'},
      crop: {type: 'string', default: 'original'},
      layout: {type: 'string', default: 'picture'},
      'context-line': {type: 'boolean', default: false},
      'no-watermark': {type: 'boolean', default: false},
    },
  });
  const flags = parsed.values;
  if (flags.help) {
    console.log(USAGE);
    return;
  }
  const {photo, out, extension} = inAndOut(
    parsed,
    ['.png', '.jpg', '.jpeg'],
    USAGE,
  );
  const request: RenderRequest = {
    styleId: oneOf('--style', flags.style, STYLE_IDS),
    seed: seedFrom(flags.seed),
    noise: fraction('--noise', flags.noise),
    light:
      flags.light === undefined ? undefined : fraction('--light', flags.light),
    motion: fraction('--motion', flags.motion),
    prefs: {
      format: extension === '.png' ? 'png' : 'jpeg',
      quality: oneOf('--quality', flags.quality, QUALITIES),
      crop: oneOf('--crop', flags.crop, CROPS),
      layout: oneOf('--layout', flags.layout, LAYOUTS),
      contextLine: flags['context-line'],
    },
    watermark: !flags['no-watermark'],
  };

  const file = await withTool('dev/render/page.ts', page =>
    page.evaluate(args => renderTools.renderPhoto(...args), [
      photo,
      request,
    ] as const),
  );
  writePicture(out, file.base64);
  console.log(`${out}: ${file.width} × ${file.height}`);
});
