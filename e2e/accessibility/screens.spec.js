import AxeBuilder from '@axe-core/playwright';
import {expect, test} from '../support/test';
import {findLayoutFaults} from './findLayoutFaults';
import {setSafeArea, setTextScale} from './phoneSettings';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const SMALL_PHONE = {
  viewport: {width: 320, height: 568},
  insets: {top: 20, bottom: 0},
};

const SETUPS = {
  'a small phone': SMALL_PHONE,
  'a small phone with text at 200%': {...SMALL_PHONE, textScale: 2},
  'a phone': {
    viewport: {width: 390, height: 844},
    insets: {top: 47, bottom: 34},
  },
  'a tablet': {
    viewport: {width: 820, height: 1180},
    insets: {top: 24, bottom: 20},
  },
};

for (const [setup, {viewport, insets, textScale}] of Object.entries(SETUPS)) {
  /** Tries again for a while, since a screen may still be fading in. */
  const audit = (name, landmark) =>
    test.step(name, async () => {
      await landmark.waitFor();
      const page = landmark.page();
      const findFaults = async () => {
        const {violations} = await new AxeBuilder({page})
          .withTags(WCAG)
          .analyze();
        return [
          ...violations.flatMap(({id, nodes}) =>
            nodes.map(({html}) => `${id}: ${html}`),
          ),
          ...(await page.evaluate(findLayoutFaults, insets)),
        ];
      };
      await expect.soft.poll(findFaults).toEqual([]);
    });

  test.describe(`on ${setup}`, () => {
    test.use({viewport});

    test.beforeEach(async ({page}) => {
      await setSafeArea(page, insets);
      if (textScale) {
        await setTextScale(page, textScale);
      }
    });

    test('the paper pages are accessible', async ({app, page}) => {
      const heading = name => page.getByRole('heading', {name, exact: true});
      await app.launch({cameraAccess: 'refused', microphoneAccess: 'refused'});
      await audit('Gate', app.button('Continue'));

      await app.button('Continue').click();
      await audit('Camera blocked', app.button('Open system settings'));

      for (const name of ['Guide', 'Settings']) {
        await page.getByRole('tab', {name}).click();
        await audit(name, heading(name));
      }

      await app.button('Reset to defaults').click();
      await audit('Reset', app.button('Cancel'));
      await app.button('Cancel').click();

      await page.getByRole('button', {name: 'Licences'}).click();
      await page.getByRole('button', {name: 'Space Grotesk'}).click();
      await audit('Licences', heading('Native code'));
    });

    test('the error screen is accessible', async ({app, page, faults}) => {
      await app.launch();
      await page.evaluate(() => {
        crypto.getRandomValues = () => {
          throw new Error('No randomness');
        };
      });
      await app.button('Continue').click();
      await app.button('Back to camera').waitFor();
      await page.evaluate(() => delete crypto.getRandomValues);
      await audit('Error', app.button('Back to camera'));
      expect(faults.splice(0)).toEqual([
        expect.stringContaining('No randomness'),
      ]);

      await app.button('Back to camera').click();
      await expect(app.button('Shutter')).toBeVisible();
    });

    test('the picture screens are accessible', async ({app, page}) => {
      await app.open({microphoneAccess: 'refused'});
      await audit('Camera', app.button('Shutter'));

      await app.button('Style: Static').click();
      await audit('Style sheet', app.button('Random'));
      await page.getByRole('button', {name: /^Phosphor/}).click();

      await app.button('Shutter').hover();
      await page.mouse.down();
      await app.button('Keep').waitFor();
      await page.mouse.up();
      await page.getByRole('radio').first().click();
      await audit('Burst picker', app.button('Keep'));

      await app.button('Keep').click();
      await audit('Review', app.button('Save'));
    });
  });
}
