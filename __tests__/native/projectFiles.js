import {XMLParser} from 'fast-xml-parser';
import {readFileSync} from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

export const bytes = file => readFileSync(path.resolve(ROOT, file));

export const text = file => bytes(file).toString();

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => name === 'uses-permission',
});

/** Throws when the file isn't well formed. */
export const xml = file => parser.parse(text(file), true);

export function pngHeader(file) {
  const png = bytes(file);
  return {width: png.readUInt32BE(16), hasAlpha: png[25] >= 4};
}
