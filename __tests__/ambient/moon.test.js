import fc from 'fast-check';
import {moonAt} from '../../src/ambient/moon';

const monthsOn = months =>
  new Date(Date.parse('2000-01-06T18:14Z') + months * 29.53059 * 86400000);

test('the phase counts from the known new moon, forwards and backwards', () => {
  expect(moonAt(monthsOn(0)).moonPhase).toBe(0);
  fc.assert(
    fc.property(
      fc.integer({min: -900, max: 900}),
      fc.double({min: 0.001, max: 0.999, noNaN: true}),
      (months, phase) => {
        expect(moonAt(monthsOn(months + phase)).moonPhase).toBeCloseTo(
          phase,
          6,
        );
      },
    ),
  );
});

test('each of the eight names is centred on its phase', () => {
  const namesAt = offset =>
    Array.from(
      {length: 8},
      (_, at) => moonAt(monthsOn(at / 8 + offset)).moonName,
    );
  expect(new Set(namesAt(0)).size).toBe(8);
  expect(namesAt(-0.06)).toEqual(namesAt(0));
  expect(namesAt(0.06)).toEqual(namesAt(0));
});

test.each([
  ['2024-04-08T18:21Z', 'New moon'],
  ['2024-04-15T19:13Z', 'First quarter'],
  ['2025-03-14T06:55Z', 'Full moon'],
])('%s was a %s', (time, name) => {
  expect(moonAt(new Date(time)).moonName).toBe(name);
});
