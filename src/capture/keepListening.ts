import type {MicListener, MicSource} from '../device/microphone';
import type {Stop} from '../device/subscription';

const PATIENCE_MS = 2000;

/** A call or another app ends the frames without a word, so silence is watched. */
export function keepListening(
  microphone: MicSource,
  listener: MicListener,
): Stop {
  let close: Stop;
  let watchdog: ReturnType<typeof setTimeout>;

  function reopen(): void {
    close();
    listener.onUnavailable();
    open();
  }

  function open(): void {
    watchdog = setTimeout(reopen, PATIENCE_MS);
    close = microphone.listen({
      onFrame(frame) {
        clearTimeout(watchdog);
        watchdog = setTimeout(reopen, PATIENCE_MS);
        listener.onFrame(frame);
      },
      onUnavailable: listener.onUnavailable,
    });
  }

  open();
  return () => {
    clearTimeout(watchdog);
    close();
  };
}
