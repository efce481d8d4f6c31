import {withNewPattern, withStyle} from '../../src/export/restyle';
import {
  DOUBLE_TAP_MS,
  openReview,
  REST_MS,
} from '../../src/export/reviewSession';
import {sizeOf} from '../../src/glitchEngine/geometry';
import {STYLE_IDS} from '../../src/glitchEngine/styleIds';
import {createFakeDevice} from '../support/fakeDevice';
import {createRuntime} from '../support/workletRuntime';
import {
  holdNextCall,
  imageOfBytes,
  makeCapture,
  makeOrder,
  runWithoutThumbnails,
} from './fixtures';

const STAGE = {width: 30, height: 40};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

const wait = ms => jest.advanceTimersByTimeAsync(ms);

const runDirectly = async (_, job, ...args) => job(...args);

async function review({runJob = runWithoutThumbnails, ...conditions} = {}) {
  const device = createFakeDevice(conditions);
  const run = jest.spyOn(device.threads, 'run').mockImplementation(runJob);
  const capture = await makeCapture(device);
  const orderOf = choices => ({...makeOrder(choices), capture});
  return {
    ...device,
    capture,
    run,
    orderOf,
    order: orderOf(),
    session: openReview(device, capture),
    exportCount: () =>
      run.mock.calls.filter(([lane]) => lane === 'export').length,
    savedSizes: () =>
      device.gallery.photos.map(({bytes}) => sizeOf(imageOfBytes(bytes))),
  };
}

describe('previews', () => {
  test('come at the size of the stage, with nine thumbnails, before any export', async () => {
    const {session, order, exportCount} = await review({runJob: runDirectly});
    await session.show(order, STAGE);
    const {source, preview, thumbnails} = session.pictures.getState();
    expect(source).toEqual({width: 48, height: 64});
    expect(preview).toMatchObject(STAGE);
    expect(new Set(STYLE_IDS.map(id => thumbnails[id].uri)).size).toBe(9);
    expect(exportCount()).toBe(0);
  });

  test('are the same on a worklet runtime', async () => {
    const runtime = createRuntime();
    const here = await review({runJob: runDirectly});
    const there = await review({
      runJob: async (_, ...job) => runtime.run(...job),
    });
    await here.session.show(here.order, STAGE);
    await there.session.show(there.order, STAGE);
    expect(there.session.pictures.getState()).toEqual(
      here.session.pictures.getState(),
    );
  });

  test('skip choices that were passed over, and decode the still once', async () => {
    const {session, orderOf, tempFiles} = await review();
    const read = jest.spyOn(tempFiles, 'read');
    const heights = new Set();
    session.pictures.subscribe(
      ({preview}) => preview && heights.add(preview.height),
    );
    session.show(orderOf(), STAGE);
    session.show(orderOf({crop: '4:5'}), STAGE);
    await session.show(orderOf({crop: '1:1'}), STAGE);
    await session.send(orderOf(), 'gallery');
    expect([...heights]).toEqual([30]);
    expect(read).toHaveBeenCalledTimes(1);
  });

  test('never wait for an export', async () => {
    const {session, order, orderOf, run} = await review();
    await session.show(order, STAGE);
    run.mockImplementationOnce(() => new Promise(() => {}));
    await wait(REST_MS);
    expect(run.mock.lastCall[0]).toBe('export');
    await session.show(orderOf({crop: '1:1'}), STAGE);
    expect(session.pictures.getState().preview.height).toBe(30);
  });

  test('get new thumbnails for a new pattern, and not for a new style', async () => {
    const {session, order, capture} = await review({runJob: runDirectly});
    const thumbnailsOf = async shown => {
      await session.show({...order, capture: shown}, STAGE);
      return session.pictures.getState().thumbnails;
    };
    const first = await thumbnailsOf(capture);
    expect(await thumbnailsOf(withStyle(capture, 'tape'))).toBe(first);
    expect(
      (await thumbnailsOf(withNewPattern(capture, 99))).prism.uri,
    ).not.toBe(first.prism.uri);
  });

  test('that fail give the cause, and come on a retry', async () => {
    const {session, order, tempFiles} = await review();
    jest.spyOn(tempFiles, 'read').mockRejectedValueOnce(new Error('EIO'));
    await session.show(order, STAGE);
    expect(session.pictures.getState().fault).toBe(
      "The photo's file couldn't be read",
    );
    await session.show(order, STAGE);
    expect(session.pictures.getState()).toMatchObject({
      fault: null,
      preview: STAGE,
    });
  });
});

describe('the prepared file', () => {
  test('is made once the choices rest, and Save only hands it over', async () => {
    const {session, order, orderOf, exportCount, savedSizes} = await review();
    await session.show(orderOf({crop: '1:1'}), STAGE);
    await wait(REST_MS - 1);
    await session.show(order, STAGE);
    await wait(REST_MS - 1);
    expect(exportCount()).toBe(0);
    await wait(1);
    expect(exportCount()).toBe(1);
    expect(await session.send(order, 'gallery')).toBe('delivered');
    expect(exportCount()).toBe(1);
    expect(savedSizes()).toEqual([{width: 48, height: 64}]);
  });

  const base = {layout: 'poster', quality: 'high'};
  test.each([
    ['format', {format: 'png'}],
    ['quality', {quality: 'standard'}],
    ['crop', {crop: '1:1'}],
    ['layout', {layout: 'strip'}],
    ['context line', {contextLine: true}],
    ['watermark', {watermark: true}],
    ['style', {recipe: {styleId: 'thermal'}}],
    ['pattern', {recipe: {seed: 8}}],
  ])('is not saved after the %s has changed', async (_, change) => {
    const changed = makeOrder({...base, ...change});
    const [warm, cold] = [await review(), await review()];
    await warm.session.show(makeOrder(base), STAGE);
    await wait(REST_MS);
    await warm.session.send(changed, 'gallery');
    await cold.session.send(changed, 'gallery');
    expect(warm.exportCount()).toBe(2);
    expect(warm.gallery.photos).toEqual(cold.gallery.photos);
  });

  test('is not saved when the choices change while it is being written', async () => {
    const {session, order, orderOf, tempFiles, savedSizes} = await review();
    await session.show(order, STAGE);
    const finishWriting = holdNextCall(tempFiles, 'write');
    await wait(REST_MS);
    const saving = session.send(orderOf({crop: '1:1'}), 'gallery');
    finishWriting();
    await saving;
    expect(savedSizes()).toEqual([{width: 48, height: 48}]);
    expect(tempFiles.list()).toEqual([]);
  });
});

describe('sending', () => {
  test.each(['gallery', 'shareSheet'])(
    'to the %s leaves no temp file, and another crop can follow',
    async to => {
      const {session, order, orderOf, tempFiles, savedSizes} = await review();
      await session.show(order, STAGE);
      await session.send(order, to);
      await session.show(order, {width: 20, height: 20});
      await wait(10 * REST_MS);
      expect(tempFiles.list()).toEqual([]);
      expect(session.progress.getState()).toEqual({
        sendingTo: null,
        kept: true,
      });
      await session.send(orderOf({crop: '1:1'}), 'gallery');
      expect(savedSizes().pop()).toEqual({width: 48, height: 48});
    },
  );

  test('a double tap saves once, however fast the first save is', async () => {
    const {session, order, gallery} = await review();
    await Promise.all([
      session.send(order, 'gallery'),
      session.send(order, 'gallery'),
    ]);
    await session.send(order, 'gallery');
    expect(gallery.photos).toHaveLength(1);
    await wait(DOUBLE_TAP_MS);
    await session.send(order, 'gallery');
    expect(gallery.photos).toHaveLength(2);
  });

  test('access is asked for on Save, and a refusal leaves Share working', async () => {
    const {session, order, permissions, gallery, shareSheet} = await review({
      permissions: {gallery: 'denied'},
      replies: {gallery: 'blocked'},
    });
    expect(await session.send(order, 'gallery')).toBe('refused');
    expect(permissions.request.mock.calls).toEqual([['gallery']]);
    expect(gallery.photos).toEqual([]);
    expect(await session.send(order, 'shareSheet')).toBe('delivered');
    expect(shareSheet.offered).toMatchObject([
      {name: 'glitch-camera-D0D0-80CB.jpg', mimeType: 'image/jpeg'},
    ]);
  });

  const failOnce = (owner, method, message = 'Failed') =>
    jest.spyOn(owner, method).mockRejectedValueOnce(new Error(message));
  const nearlyFull = tempFiles =>
    jest.spyOn(tempFiles, 'freeBytes').mockResolvedValueOnce(4096);

  test.each([
    [
      'a full disk on Android',
      'noSpace',
      d => failOnce(d.tempFiles, 'write', 'ENOSPC'),
    ],
    [
      'a full disk on iOS',
      'noSpace',
      d => failOnce(d.tempFiles, 'write', 'ENOENT') && nearlyFull(d.tempFiles),
    ],
    [
      'a full gallery',
      'noSpace',
      d => failOnce(d.gallery, 'add') && nearlyFull(d.tempFiles),
    ],
    ["the gallery's own failure", 'failed', d => failOnce(d.gallery, 'add')],
    [
      'a GPU with no room',
      'failed',
      d => jest.spyOn(d.gpu, 'makeSurface').mockReturnValueOnce(null),
    ],
    [
      'a failed encode',
      'failed',
      d =>
        jest
          .spyOn(Object.getPrototypeOf(d.capture.trail), 'encodeToBase64')
          .mockReturnValueOnce(null),
    ],
  ])(
    '%s gives "%s", leaves only the still, and a retry works',
    async (_, outcome, breakIt) => {
      const opened = await review();
      const {session, order, capture, tempFiles, gallery} = opened;
      breakIt(opened);
      expect(await session.send(order, 'gallery')).toBe(outcome);
      expect(session.progress.getState()).toEqual({
        sendingTo: null,
        kept: false,
      });
      expect(tempFiles.list()).toEqual([capture.originalUri]);
      expect(await session.send(order, 'gallery')).toBe('delivered');
      expect(gallery.photos).toHaveLength(1);
    },
  );

  test('a cancelled share loses nothing', async () => {
    const {session, order, capture, shareSheet, tempFiles} = await review();
    shareSheet.outcome = 'cancelled';
    expect(await session.send(order, 'shareSheet')).toBe('cancelled');
    expect(session.progress.getState().kept).toBe(false);
    expect(tempFiles.list()).toContain(capture.originalUri);
    expect(await session.send(order, 'gallery')).toBe('delivered');
  });
});

describe('closing', () => {
  test('in the middle of a save still saves', async () => {
    const {session, order, gallery, tempFiles} = await review();
    const saving = session.send(order, 'gallery');
    await session.close();
    expect(await saving).toBe('delivered');
    expect(gallery.photos).toHaveLength(1);
    expect(tempFiles.list()).toEqual([]);
    expect(await session.send(order, 'shareSheet')).toBeNull();
  });

  test.each(['read', 'write'])(
    'during a %s frees every image and file',
    async step => {
      const {session, order, capture, tempFiles, run} = await review();
      const finish = holdNextCall(tempFiles, step);
      session.show(order, STAGE);
      await wait(2 * REST_MS);
      const closing = session.close();
      finish();
      await closing;
      await wait(2 * REST_MS);
      const results = await Promise.all(
        run.mock.results.map(({value}) => value),
      );
      const images = results
        .map(result => result.image ?? result)
        .filter(result => result.ref);
      expect(images.length).toBeGreaterThan(0);
      expect(
        [capture.trail, ...images].filter(image => !image.ref.isDeleted()),
      ).toHaveLength(0);
      expect(tempFiles.list()).toEqual([]);
    },
  );
});
