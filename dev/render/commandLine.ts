import fs from 'node:fs';
import path from 'node:path';

/** Whatever goes wrong is told in one line. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    const [firstLine] = error.message.split('\n');
    console.error(firstLine.replace('page.evaluate: Error: ', ''));
    process.exitCode = 1;
  });
}

export function oneOf<Choice extends string>(
  flag: string,
  text: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find(known => known === text.toLowerCase());
  if (!choice) {
    throw new Error(
      `${flag} must be one of ${choices.join(', ')}, not "${text}"`,
    );
  }
  return choice;
}

export function fraction(flag: string, text: string): number {
  const value = text.trim() ? Number(text) : NaN;
  if (!(value >= 0 && value <= 1)) {
    throw new Error(`${flag} must be a number from 0 to 1, not "${text}"`);
  }
  return value;
}

export function seedFrom(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) >= 2 ** 32) {
    throw new Error(
      `--seed must be a whole number from 0 to ${2 ** 32 - 1}, not "${text}"`,
    );
  }
  return Number(text);
}

/** npm runs a script in the project's root, wherever it was typed. */
const fromWhereTyped = (file: string) =>
  path.resolve(process.env.INIT_CWD ?? '', file);

/** The browser is handed the file as one string. */
const MAX_INPUT_MB = 70;

export function readPhoto(file: string): string {
  const found = fs.statSync(fromWhereTyped(file), {throwIfNoEntry: false});
  if (!found?.isFile()) {
    throw new Error(`There is no file at ${file}`);
  }
  if (found.size > MAX_INPUT_MB * 1e6) {
    throw new Error(`${file} is over the limit of ${MAX_INPUT_MB} MB`);
  }
  return fs.readFileSync(fromWhereTyped(file), 'base64');
}

export function writePicture(file: string, base64: string): void {
  const target = fromWhereTyped(file);
  fs.mkdirSync(path.dirname(target), {recursive: true});
  fs.writeFileSync(target, base64, 'base64');
}

/** For a command of the form `IN --out OUT`. */
export function inAndOut<Extension extends string>(
  {positionals, values: {out}}: {positionals: string[]; values: {out?: string}},
  extensions: readonly Extension[],
  usage: string,
) {
  const [input] = positionals;
  if (positionals.length !== 1 || !out) {
    throw new Error(`Give one input file and --out. Usage: ${usage}`);
  }
  if (fromWhereTyped(input) === fromWhereTyped(out)) {
    throw new Error('--out must not be the input file');
  }
  const extension = oneOf("--out's ending", path.extname(out), extensions);
  return {photo: readPhoto(input), out, extension};
}
