import {conditions} from './conditions';

let inSettings = false;

const announce = () => document.dispatchEvent(new Event('visibilitychange'));

/** The app reads its permissions again when it comes back from there. */
export function visitSystemSettings(): void {
  inSettings = true;
  announce();
  setTimeout(() => {
    inSettings = false;
    announce();
  }, 50);
}

/** AppState follows the page's visibility, so that is how the app is sent away. */
export function driveAppState(): void {
  Object.defineProperty(document, 'visibilityState', {
    configurable: true,
    get: () =>
      document.hidden ||
      inSettings ||
      conditions.getState().app === 'background'
        ? 'hidden'
        : 'visible',
  });
  conditions.subscribe(now => now.app, announce);
  conditions.subscribe(
    now => [now.source, now.cameraAccess, now.microphoneAccess].join(),
    visitSystemSettings,
  );
}
