import {drawPrint} from '../../src/export/drawPrint';
import {composePrint} from '../../src/export/exportPhoto';
import {LAYOUTS} from '../../src/export/options';
import {planFile} from '../../src/export/printPlan';
import {sizeOf} from '../../src/glitchEngine/geometry';
import {renderImage} from '../../src/glitchEngine/surfaces';
import {makeImage, readRgba, testGpu} from '../support/pixels';
import {makeOrder} from './fixtures';

/** The pixels that the watermark changes on a plain grey picture. */
async function markedPixels(grey, layout) {
  const source = makeImage(900, 900, () => [grey, grey, grey]);
  const order = makeOrder({layout});
  const plan = planFile(sizeOf(source), order.prefs);
  const print = {...(await composePrint(source, order, plan)), recipe: null};
  const [plain, marked] = [false, true].map(watermark =>
    readRgba(
      renderImage(testGpu, plan.sheet, on =>
        drawPrint(on, testGpu, {...print, watermark}),
      ),
    ),
  );
  const changed = {across: [], down: [], greys: []};
  for (let at = 0; at < plain.length / 4; at++) {
    if (plain[at * 4] !== marked[at * 4]) {
      changed.across.push(((at % plan.sheet.width) - plan.picture.x) / 900);
      changed.down.push((at / plan.sheet.width - plan.picture.y) / 900);
      changed.greys.push(marked[at * 4]);
    }
  }
  return changed;
}

test.each(LAYOUTS)(
  "in the %s layout it sits in the picture's own corner",
  async layout => {
    const {across, down} = await markedPixels(128, layout);
    expect(across.length).toBeGreaterThan(1000);
    expect(Math.min(...across)).toBeGreaterThan(0.75);
    expect(Math.min(...down)).toBeGreaterThan(0.9);
    expect(Math.max(...across, ...down)).toBeLessThan(0.99);
  },
);

test('it shows at 60% on black and on white', async () => {
  const onBlack = await markedPixels(0, 'picture');
  const onWhite = await markedPixels(255, 'picture');
  expect(Math.max(...onBlack.greys) / 255).toBeCloseTo(0.6, 2);
  expect(1 - Math.min(...onWhite.greys) / 255).toBeCloseTo(0.6, 2);
});
