import {setTimeout as delay} from 'node:timers/promises';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {App} from '../../App';
import {createFakeDevice} from './fakeDevice';

const appStateListeners = new Set();

/** The tab view ends each change on two short timers. This outlasts them. */
const settleTabs = () => act(() => delay(20).then(() => delay(40)));

/** Launches the app, and gives its device once the first screen shows. */
export async function renderApp(device = createFakeDevice()) {
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  };
  render(<App device={device} />);
  await act(async () => {});
  await settleTabs();
  return device;
}

/** 'active', 'inactive' or 'background'. */
export function setAppState(state) {
  return act(async () => {
    AppState.currentState = state;
    [...appStateListeners].forEach(listener => listener(state));
  });
}

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
  await settleTabs();
}
