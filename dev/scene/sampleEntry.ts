import {paintScene} from './paintScene';

function sampleJpeg(): string {
  const size = {width: 900, height: 1200};
  const canvas = Object.assign(document.createElement('canvas'), size);
  paintScene(canvas.getContext('2d')!, {facing: 'back', size, zoom: 1}, 0);
  return canvas.toDataURL('image/jpeg', 0.84);
}

Object.assign(window, {sampleJpeg});
