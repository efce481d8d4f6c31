import type {CameraOutput} from 'react-native-vision-camera';
import type {
  CameraListener,
  CameraSetup,
  CameraSource,
  CameraStatus,
  Orientation,
} from '../../device/camera';
import {focus, sensorOrientation, zoom} from './controls';
import {frameOutput, startFrames, stopFrames} from './frames';
import {previewOutput} from './PlainPreview';
import type {Connection, Session, SessionListener} from './session';
import {captureStill} from './stills';

const FIRST_FRAME_MS = 5000;

/** Runs `step` once the session has finished all that was asked before. */
export type WithSession = (
  step: (session: Session) => Promise<void>,
) => Promise<void>;

/** The camera from one start to its stop. */
export class CameraRun
  implements
    SessionListener,
    Pick<CameraSource, 'takeStill' | 'zoomTo' | 'focusAt'>
{
  private connection: Connection | null = null;
  private readyAs: 'running' | 'stillsOnly' | null = null;
  private reported: CameraStatus | null = null;
  private frameOrientation: Orientation | null = null;
  private firstFrameTimer?: ReturnType<typeof setTimeout>;
  private wantsFrames = true;
  private isInterrupted = false;
  private hasEnded = false;

  constructor(
    private readonly withSession: WithSession,
    private readonly setup: CameraSetup,
    private readonly listener: CameraListener,
  ) {}

  begin(): void {
    this.connect(frameOutput, () => {
      startFrames(this.listener.onFrame, this.onVerdict);
      this.report();
    }).catch(() => this.fallBack());
  }

  end(): void {
    if (!this.hasEnded) {
      this.hasEnded = true;
      this.dropFrames();
      this.withSession(session => session.stop());
    }
  }

  onInterruption(isInterrupted: boolean): void {
    this.isInterrupted = isInterrupted;
    this.report();
  }

  onError(): void {
    if (!this.hasEnded) {
      this.end();
      this.listener.onStatus('lost');
    }
  }

  takeStill: CameraSource['takeStill'] = async hold => {
    // iOS ends the process when a camera that isn't running is asked to shoot.
    if (!this.connection || !this.readyAs || this.isInterrupted) {
      throw new Error("The camera isn't running");
    }
    return captureStill(this.connection.stills, hold);
  };

  zoomTo: CameraSource['zoomTo'] = factor =>
    this.connection ? zoom(this.connection.controller, factor) : 1;

  focusAt: CameraSource['focusAt'] = point => {
    if (this.connection) {
      const {facing} = this.setup;
      const sensor = sensorOrientation(facing, this.frameOrientation);
      focus(this.connection.controller, point, sensor);
    }
  };

  private connect(live: CameraOutput, onStarted: () => void): Promise<void> {
    return this.withSession(async session => {
      if (this.hasEnded) {
        return;
      }
      const connection = await session.start(this.setup, live);
      if (!this.hasEnded) {
        this.connection = connection;
        // Android forgets the zoom when it stops, and iOS would keep it.
        this.zoomTo(1);
        onStarted();
      }
    });
  }

  private onVerdict = (reachesSkia: boolean, orientation: Orientation) => {
    this.frameOrientation = orientation;
    if (!reachesSkia) {
      this.fallBack();
    } else if (this.wantsFrames) {
      this.readyAs = 'running';
      this.report();
    }
  };

  private fallBack(): void {
    if (this.wantsFrames) {
      this.dropFrames();
      this.connect(previewOutput, () => {
        this.readyAs = 'stillsOnly';
        this.report();
      }).catch(() => this.onError());
    }
  }

  private dropFrames(): void {
    this.wantsFrames = false;
    this.connection = null;
    this.readyAs = null;
    clearTimeout(this.firstFrameTimer);
    stopFrames();
  }

  private report(): void {
    if (this.hasEnded) {
      return;
    }
    const status = this.isInterrupted ? 'interrupted' : this.readyAs;
    clearTimeout(this.firstFrameTimer);
    if (!status) {
      this.firstFrameTimer = setTimeout(() => this.fallBack(), FIRST_FRAME_MS);
    } else if (status !== this.reported) {
      this.reported = status;
      this.listener.onStatus(status);
    }
  }
}
