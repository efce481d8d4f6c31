const tick = () => new Promise(resolve => setTimeout(resolve, 10));

function createController(camera) {
  return {
    minZoom: camera.os === 'android' ? 0.6 : 1,
    maxZoom: camera.os === 'android' ? 8 : 123,
    async setZoom(zoom) {
      if (zoom < this.minZoom || zoom > this.maxZoom) {
        camera.crashes.push(`zoom ${zoom} is out of range`);
      }
      camera.zoom = zoom;
    },
    async focusTo(point) {
      camera.focus = point;
      throw new Error('Cancelled by a newer request');
    },
  };
}

/** After HybridCameraSession, in Kotlin and in Swift. */
export function createSession(camera) {
  const listeners = {error: [], interrupted: [], resumed: []};
  const on = event => listener => {
    listeners[event].push(listener);
    return {remove: () => listeners[event].pop()};
  };
  let isBusy = false;
  const slowly =
    work =>
    async (...args) => {
      if (isBusy) {
        camera.crashes.push('calls to the session overlapped');
      }
      isBusy = true;
      await tick();
      isBusy = false;
      return work(...args);
    };

  const session = {
    isStarted: false,
    isDestroyed: false,
    connection: null,
    emit: event => listeners[event].forEach(listener => listener()),
    addOnErrorListener: on('error'),
    addOnInterruptionStartedListener: on('interrupted'),
    addOnInterruptionEndedListener: on('resumed'),
    configure: slowly(([connection]) => {
      session.connection = null;
      if (connection.outputs.some(({output}) => camera.refuses[output.kind])) {
        throw new Error('No supported surface combination is found');
      }
      camera.configurations.push(connection);
      session.connection = connection;
      // CameraX hands its last state to each new observer.
      if (camera.os === 'android' && camera.fault) {
        session.emit(camera.fault);
      }
      return [createController(camera)];
    }),
    start: slowly(() => {
      session.isStarted = !session.isDestroyed;
      if (camera.fault === 'error') {
        camera.fault = null;
      } else if (camera.fault && camera.os === 'ios') {
        session.emit('interrupted');
      }
    }),
    stop: slowly(() => {
      session.isStarted = false;
      camera.zoom = camera.os === 'android' ? 1 : camera.zoom;
    }),
    dispose: jest.fn(),
  };
  return session;
}
