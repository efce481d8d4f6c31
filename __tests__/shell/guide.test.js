import {Skia} from '@shopify/react-native-skia';
import {screen} from '@testing-library/react-native';
import {STYLES} from '../../src/glitchEngine/styles';
import {renderThumbnails} from '../../src/glitchEngine/thumbnails';
import {sampleRecipe} from '../../src/hooks/useSamplePictures';
import {createFakeDevice} from '../support/fakeDevice';
import {makePhoto, meanDifference, readRgba, testGpu} from '../support/pixels';
import {press, renderApp} from '../support/renderApp';
import {createRuntime} from '../support/workletRuntime';

async function openGuide(device) {
  await renderApp(device);
  await press('Guide', 'tab');
}

const uriOf = caption =>
  screen.getByLabelText(`Example: ${caption}`).findByType('Image').props.source
    .uri;

function pixelsOf(caption) {
  const data = Skia.Data.fromBase64(uriOf(caption).split(',')[1]);
  return readRgba(Skia.Image.MakeImageFromEncoded(data));
}

test('each control has a picture of little against much, drawn by a worklet', async () => {
  const device = createFakeDevice();
  const runtime = createRuntime();
  device.threads.run = async (lane, ...call) => runtime.run(...call);
  await openGuide(device);
  for (const [name, little, much] of [
    ['Noise', 'Quiet', 'Loud'],
    ['Light', 'Dim', 'Bright'],
    ['Motion', 'Still', 'Moving'],
  ]) {
    expect(screen.getByRole('heading', {name})).toBeVisible();
    expect(meanDifference(pixelsOf(little), pixelsOf(much))).toBeGreaterThan(4);
  }

  const [withoutTrail] = renderThumbnails(
    testGpu,
    {photo: makePhoto(24, 32), trail: null},
    [sampleRecipe('prism', {})],
    24,
  );
  expect(uriOf('Still')).toBe(withoutTrail);
});

describe('also when no picture can be drawn', () => {
  beforeEach(() =>
    openGuide({
      ...createFakeDevice(),
      gpu: {...testGpu, makeSurface: () => null},
    }),
  );

  test("each style's line speaks of all three controls", () => {
    for (const {name, guide} of Object.values(STYLES)) {
      expect(screen.root).toHaveTextContent(name + guide, {exact: false});
      expect(guide).toMatch(/Noise .* Light .* Motion /);
    }
  });

  test('it explains that noise is relative to the room', () => {
    expect(screen.getByText(/against the last ten seconds/)).toBeVisible();
  });
});
