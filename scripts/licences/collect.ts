import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {nativeWorks} from './nativeWorks';
import {underStandardText, type Work} from './work';

interface Manifest {
  name: string;
  version: string;
  license: string;
  /** Old packages have this in place of `license`. */
  licenses: {type: string}[];
  author?: string | {name: string};
  dependencies: Record<string, string>;
}

/** Metro puts these in front of every bundle, outside its graph. */
const PRELUDE = ['metro-runtime', '@react-native/js-polyfills'];

const read = (...path: string[]) => readFileSync(join(...path), 'utf8');
const manifestOf = (folder: string): Manifest =>
  JSON.parse(read(folder, 'package.json'));

function packageWork(folder: string): Work {
  const {
    name,
    version,
    licenses,
    license = licenses[0].type,
    author = `the ${name} authors`,
  } = manifestOf(folder);
  const files = readdirSync(folder)
    .filter(file => /^(licen[cs]e|notice)/i.test(file))
    .sort();
  if (files.length > 0) {
    return {
      name,
      version,
      licence: license,
      text: files.map(file => read(folder, file)).join('\n\n'),
    };
  }
  const holder =
    typeof author === 'string' ? author.replace(/ [<(].*/, '') : author.name;
  return {
    ...underStandardText(name, license, `Copyright (c) ${holder}`),
    version,
  };
}

function libraryWorks(bundledFolders: string[]): Work[] {
  // A dependency's native code is linked even when none of its script is bundled.
  const direct = [...Object.keys(manifestOf('.').dependencies), ...PRELUDE].map(
    name => join('node_modules', name),
  );
  const works = [...new Set([...direct, ...bundledFolders])].map(packageWork);
  const byId = new Map(
    works.map(work => [`${work.name} ${work.version}`, work]),
  );
  // By code unit, since the order of a locale differs between machines.
  return [...byId].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, work]) => work);
}

function fontWorks(): Work[] {
  const font = (name: string, file: string) => ({
    name,
    licence: 'OFL-1.1',
    text: read('src/assets/fonts', file),
  });
  return [
    font('Inter', 'Inter-OFL.txt'),
    font('Space Grotesk', 'SpaceGrotesk-OFL.txt'),
    underStandardText(
      'Material Design Icons',
      'Apache-2.0',
      'Copyright (c) Pictogrammers and Google LLC',
    ),
  ];
}

/** Undoes hard wraps and drawn rules, so that the text flows on a narrow screen. */
function paragraphsOf(text: string): string[] {
  return text
    .replace(/^\s*[-=]{4,}\s*$/gm, '\n')
    .split(/\n\s*\n|\n(?= *[*-] )/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** Most licences share most paragraphs, so each is stored once and pointed to. */
export function collectLicences(bundledFolders: string[]) {
  const paragraphs: string[] = [];
  function placeOf(paragraph: string): number {
    const place = paragraphs.indexOf(paragraph);
    return place >= 0 ? place : paragraphs.push(paragraph) - 1;
  }
  const compact = (works: Work[]) =>
    works.map(work => ({...work, text: paragraphsOf(work.text).map(placeOf)}));
  return {
    app: compact([
      {
        name: 'Glitch Camera',
        licence: manifestOf('.').license,
        text: read('LICENSE'),
      },
    ]),
    fonts: compact(fontWorks()),
    libraries: compact(libraryWorks(bundledFolders)),
    native: compact(nativeWorks()),
    paragraphs,
  };
}
