import type {Facing} from '../../src/device/camera';
import type {Size} from '../../src/glitchEngine/geometry';
import type {Pen} from '../feeds/feed';

export function paintScene(
  pen: Pen,
  {size}: {facing: Facing; size: Size; zoom: number},
  seconds: number,
): void {
  const {width, height} = size;
  const sky = pen.createLinearGradient(0, 0, 0, height);
  sky.addColorStop(0, '#27608f');
  sky.addColorStop(0.6, '#f2a068');
  sky.addColorStop(1, '#1d3547');
  pen.fillStyle = sky;
  pen.fillRect(0, 0, width, height);
  pen.fillStyle = '#fff0c8';
  pen.beginPath();
  pen.arc(
    width * (0.5 + 0.25 * Math.sin(seconds)),
    height * 0.4,
    width / 6,
    0,
    2 * Math.PI,
  );
  pen.fill();
}
