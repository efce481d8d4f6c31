import {loadCanvasKit} from './loadCanvasKit';

// Skia reads CanvasKit as it is imported, so the app has to load afterwards.
loadCanvasKit()
  .then(() => require('./mount'))
  .catch((error: Error) => {
    document.querySelector('.waiting')!.textContent = error.message;
    throw error;
  });
