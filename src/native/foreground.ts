import {AppState} from 'react-native';

function backInFront(): Promise<void> {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'background') {
        subscription.remove();
        resolve();
      }
    });
  });
}

/** Repeats `work` until it has run from start to end outside the background. */
export async function inForeground<Result>(
  work: () => Promise<Result>,
): Promise<Result> {
  while (AppState.currentState === 'background') {
    await backInFront();
  }
  const result = work();
  let wasHidden = false;
  const subscription = AppState.addEventListener('change', state => {
    wasHidden ||= state === 'background';
  });
  await result.catch(() => {});
  subscription.remove();
  return wasHidden ? inForeground(work) : result;
}
