import {packages} from '../../package-lock.json';
import {collectLicences} from '../../scripts/licences/collect';
import licences from '../../src/assets/licences.json';

// What is bundled changes only with a direct dependency or a listed version.
test('the list matches the installed packages (else run `npm run licences`)', () => {
  const folders = Object.keys(packages).filter(folder =>
    licences.libraries.some(
      ({name, version}) =>
        folder.endsWith(`node_modules/${name}`) &&
        packages[folder].version === version,
    ),
  );
  expect(licences).toEqual(collectLicences(folders));
});

test('every shipped library has a permissive licence', () => {
  const permissive = /^(MIT|ISC|0BSD|BSD-[23]-Clause|Apache-2\.0)$/;
  expect(
    licences.libraries.filter(({licence}) => !permissive.test(licence)),
  ).toEqual([]);
});

test('no blank of a standard text is left unfilled', () => {
  expect(
    licences.paragraphs.filter(text => /^copyright.*<year>/i.test(text)),
  ).toEqual([]);
});
