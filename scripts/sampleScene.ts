// Writes the sample scene to src/assets/sample.jpg, for the Guide and banners.
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_ROOT} from '../dev/render/bundleTool';
import {withTool} from '../dev/render/openTool';

withTool('dev/scene/sampleEntry.ts', async page => {
  const dataUri = await page.evaluate<string>('sampleJpeg()');
  writeFileSync(
    path.join(PROJECT_ROOT, 'src/assets/sample.jpg'),
    dataUri.split(',')[1],
    'base64',
  );
});
