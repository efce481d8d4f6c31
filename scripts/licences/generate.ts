import {writeFileSync} from 'node:fs';
import {buildGraph, loadConfig} from 'metro';
import {format, resolveConfig} from 'prettier';
import {collectLicences} from './collect';

const OUTPUT = 'src/assets/licences.json';

/** Asks Metro, because the dependency tree is mostly build tools that never ship. */
async function bundledFolders(platform: string): Promise<string[]> {
  const graph = await buildGraph(await loadConfig(), {
    entries: ['index.js'],
    platform,
  });
  return [...graph.dependencies.keys()].flatMap(
    file =>
      file
        .replaceAll('\\', '/')
        .match(/.*node_modules\/(@[^/]+\/)?[^/]+/)?.[0] ?? [],
  );
}

async function generate(): Promise<void> {
  const folders = [
    ...(await bundledFolders('android')),
    ...(await bundledFolders('ios')),
  ];
  const json = JSON.stringify(collectLicences(folders));
  writeFileSync(
    OUTPUT,
    await format(json, {...(await resolveConfig(OUTPUT)), filepath: OUTPUT}),
  );
  console.log(`Wrote ${OUTPUT}`);
}

generate();
