import {readdirSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';
import {ROOT, text} from './projectFiles';

test.each(readdirSync(path.join(ROOT, 'patches')))(
  '%s is for the pinned version, applied and explained',
  patch => {
    const parts = patch.replace('.patch', '').split('+');
    const name = parts.slice(0, -1).join('/');
    expect(dependencies[name]).toBe(parts.at(-1));
    expect(text('docs/phones.md')).toContain(name);

    const [, ...changes] = text(`patches/${patch}`).split(/^\+\+\+ b\//m);
    for (const change of changes) {
      const [file, ...lines] = change.split('\n');
      const installed = text(file);
      const added = lines.filter(line => line.startsWith('+'));
      const missing = added.filter(line => !installed.includes(line.slice(1)));
      expect(missing).toEqual([]);
    }
  },
);

test('iOS imports camera frames into one GPU context, as gpu.ts assumes', () => {
  const platform = text(
    'node_modules/@shopify/react-native-skia/apple/RNSkApplePlatformContext.mm',
  );
  expect(platform.match(/MetalContext::.*MakeImageFromBuffer/g)).toEqual([
    'MetalContext::getInstance(true).MakeImageFromBuffer',
  ]);
});
