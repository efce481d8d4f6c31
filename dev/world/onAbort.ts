/**
 * Ties something just opened to `signal`. If that aborted during the opening,
 * this closes it at once and throws, so the caller goes no further.
 */
export function onAbort(signal: AbortSignal, close: () => void): void {
  if (signal.aborted) {
    close();
  }
  signal.throwIfAborted();
  signal.addEventListener('abort', close);
}
