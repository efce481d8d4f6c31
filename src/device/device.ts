import type {CameraSource} from './camera';
import type {Gallery, KeyValueStorage, ShareSheet, TempFiles} from './files';
import type {Haptics, Screen, VolumeKeys} from './handset';
import type {MicSource} from './microphone';
import type {Permissions} from './access';
import type {SensorSource} from './sensors';
import type {Gpu, Threads} from './threads';

/** All that the app needs from what it runs on. An entry point builds one. */
export interface Device {
  camera: CameraSource;
  microphone: MicSource;
  sensors: SensorSource;
  permissions: Permissions;
  tempFiles: TempFiles;
  gallery: Gallery;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
  volumeKeys: VolumeKeys;
  haptics: Haptics;
  screen: Screen;
  threads: Threads;
  gpu: Gpu;
  /** 32 bits from a secure source, unsigned. */
  randomBits(): number;
}
