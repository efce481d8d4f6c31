import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {WAKING_MS} from '../../src/capture/senses';
import {BurstGrid} from '../../src/components/burst/BurstGrid';
import {Viewfinder} from '../../src/components/camera/Viewfinder';
import {createFakeDevice} from '../support/fakeDevice';
import {renderApp} from '../support/renderApp';

// All of these need Jest's fake timers.

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export const button = name => screen.queryByRole('button', {name});

/** Jest lays nothing out, so the views that measure their room are given one. */
export async function layOut() {
  const nativeEvent = {layout: {x: 0, y: 0, width: 320, height: 480}};
  await wait();
  [Viewfinder, BurstGrid]
    .flatMap(type => screen.UNSAFE_queryAllByType(type))
    .forEach(({children}) => fireEvent(children[0], 'layout', {nativeEvent}));
}

export async function launch({device, ...options} = {}) {
  jest.spyOn(BackHandler, 'addEventListener').mockClear();
  const launched = await renderApp(device ?? createFakeDevice(options));
  await layOut();
  await wait(WAKING_MS);
  return launched;
}

export async function pressBack() {
  await act(async () => BackHandler.addEventListener.mock.calls[0][1]());
  await wait();
}

export async function hear({microphone}, samples, ms) {
  for (let heard = 0; heard < ms; heard += 50) {
    await wait(50);
    await act(async () => microphone.emitSound(samples));
  }
}

export async function see({camera}, ...images) {
  for (const image of images) {
    camera.emitFrame(image);
    await wait(100);
  }
}
