import type {Stop} from './subscription';

/** x points to the phone's right, y to its top, z out of its screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** A sensor that the phone lacks never reports. */
export interface SensorListener {
  /** In rad/s. */
  onRotation(rate: Vector): void;
  /** In m/s². At rest it points up: z is +9.81 with the phone face up. */
  onAcceleration(acceleration: Vector): void;
  /** In µT, without the phone's own field. */
  onMagneticField(field: Vector): void;
}

export interface SensorSource {
  listen(listener: SensorListener): Stop;
}
