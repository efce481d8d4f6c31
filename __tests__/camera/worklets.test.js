import {
  focusGesture,
  pullDownGesture,
  swipeGesture,
  zoomGesture,
} from '../../src/hooks/camera/gestures';
import {replaceImage} from '../../src/hooks/camera/useLivePicture';
import {asHostObject, createRuntime} from '../support/workletRuntime';

function sharedValue(value) {
  return asHostObject({get: () => value, set: next => (value = next)});
}

/** Gives what the JS thread was told, once the UI runtime has had the events. */
async function perform(makeGesture, events) {
  const told = jest.fn();
  const gesture = createRuntime().adopt(
    makeGesture((...args) => told(...args)),
  );
  Object.entries(events).forEach(([name, event]) => gesture[name](event));
  await new Promise(setImmediate);
  return told.mock.calls;
}

test.each([
  ['to the left is the next style', {translationX: -60}, [[1]]],
  ['to the right is the previous style', {translationX: 60}, [[-1]]],
  [
    'that is short but quick counts',
    {translationX: -20, velocityX: -900},
    [[1]],
  ],
  ['that is short and slow does not', {translationX: -30}, []],
  ['that turns back does not', {translationX: -60, velocityX: 2000}, []],
  ['that the system cancels does not', {translationX: -90, canceled: true}, []],
])('a swipe %s', async (_, end, calls) => {
  const pull = sharedValue(0);
  const event = {velocityX: 0, canceled: false, ...end};
  const events = {onUpdate: event, onDeactivate: event};
  expect(await perform(tell => swipeGesture(pull, tell), events)).toEqual(
    calls,
  );
  expect(pull.get()).toBe(0);
});

test('a pinch and a tap reach the JS thread', async () => {
  expect(await perform(zoomGesture, {onUpdate: {scaleChange: 1.1}})).toEqual([
    [1.1],
  ]);
  expect(await perform(focusGesture, {onActivate: {x: 30, y: 40}})).toEqual([
    [30, 40],
  ]);
});

test.each([
  [140, 140, [[]]],
  [40, 0, []],
  [-200, 0, []],
])(
  'a sheet pulled down by %d is left at %d',
  async (translationY, left, calls) => {
    const pull = sharedValue(0);
    const event = {translationY, velocityY: 0, canceled: false};
    const events = {onUpdate: event, onDeactivate: event};
    expect(await perform(tell => pullDownGesture(pull, tell), events)).toEqual(
      calls,
    );
    expect(pull.get()).toBe(left);
  },
);

test('each picture is disposed, and never while the canvas can still read it', () => {
  const shown = sharedValue(null);
  const shownAtDisposal = [];
  const picture = name =>
    asHostObject({
      name,
      dispose: () => shownAtDisposal.push([name, shown.get()?.name]),
    });
  const runtime = createRuntime();
  for (const next of [picture('first'), picture('second'), null]) {
    runtime.run(replaceImage, shown, next);
  }
  expect(shownAtDisposal).toEqual([
    ['first', 'second'],
    ['second', undefined],
  ]);
});
