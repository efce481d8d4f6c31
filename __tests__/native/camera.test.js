import fc from 'fast-check';
import {createCameraRig} from './cameraRig';
import {pass, PLATFORMS} from './doubles/phone';

describe.each(PLATFORMS)('the camera on %s', os => {
  let phone, camera, source, seen, statuses, start, stream, run;

  beforeEach(() => {
    ({phone, camera, source, seen, statuses, start, stream, run} =
      createCameraRig(os));
  });

  afterEach(() => expect(camera.crashes).toEqual([]));

  test('runs from its first frame, and is silent once stopped', async () => {
    const stop = start();
    await pass();
    expect(statuses).toEqual([]);
    await stream(3);
    expect(statuses).toEqual(['running']);

    stop();
    await stream(3);
    camera.emit('interrupted');
    camera.emit('error');
    await pass(60_000);
    expect(seen.getBlocking().count).toBe(3);
    expect(statuses).toEqual(['running']);
    expect(camera.sessions[0].isStarted).toBe(false);
  });

  test('lists the lenses that there are, and is lost without one', async () => {
    expect(await source.listFacings()).toEqual(['back', 'front']);
    delete camera.lenses.back;
    expect(await source.listFacings()).toEqual(['front']);
    await run();
    expect(statuses).toEqual(['lost']);
  });

  test('ends as the last call says, however starts and stops race', async () => {
    const step = fc.record({
      facing: fc.constantFrom('back', 'front'),
      largestStills: fc.boolean(),
      runsMs: fc.nat(35),
      restsMs: fc.nat(15),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(step), step, async (steps, last) => {
        for (const setup of steps) {
          const stop = start(setup);
          await pass(setup.runsMs);
          stop();
          await pass(setup.restsMs);
        }
        statuses.length = 0;
        const stop = await run(last);
        expect(statuses).toEqual(['running']);
        expect(camera.configurations.at(-1).input.position).toBe(last.facing);
        stop();
        await pass();
        expect(camera.isOn()).toBe(false);
      }),
      {numRuns: 30},
    );
    expect(camera.sessions).toHaveLength(1);
    expect(phone.runtimes).toHaveLength(1);
    expect(camera.outputs).toHaveLength(2 + 4);
  });

  test('starts again without being configured again', async () => {
    (await run())();
    await run();
    expect(statuses).toEqual(['running', 'running']);
    expect(camera.configurations).toHaveLength(1);
  });

  test('comes back from an interruption, and refuses to shoot in it', async () => {
    await run();
    camera.emit('interrupted');
    await pass(60_000);
    await expect(source.takeStill(0)).rejects.toThrow("isn't running");
    camera.emit('resumed');
    expect(statuses).toEqual(['running', 'interrupted', 'running']);
  });

  test('an interruption that outlasts a restart is told again', async () => {
    const stop = await run();
    camera.emit('interrupted');
    stop();
    statuses.length = 0;
    start();
    await pass(60_000);
    camera.emit('resumed');
    await stream();
    expect(statuses).toEqual(['interrupted', 'running']);
  });

  test('is lost after an error, and the next start works', async () => {
    await run();
    camera.emit('error');
    await expect(source.takeStill(0)).rejects.toThrow();
    await run();
    expect(statuses).toEqual(['running', 'lost', 'running']);
  });

  test('works in a second launch, after the first one ended its session', async () => {
    (await run())();
    camera.sessions[0].isDestroyed = true;
    source = require('../../src/native/phone').openPhone().camera;
    await run();
    expect(statuses).toEqual(['running', 'running']);
    expect(camera.sessions[0].dispose).toHaveBeenCalledTimes(1);
    expect(phone.runtimes).toHaveLength(1);
  });

  test.each([
    ['have no buffer', () => stream(30, 'buffer')],
    ["can't be imported", () => stream(30, 'import')],
    ['never come', () => pass(6000)],
    [
      "can't be configured",
      () => {
        camera.refuses.frames = true;
        return pass();
      },
    ],
  ])('takes stills beside a plain preview when frames %s', async (_, fail) => {
    start();
    await fail();
    expect(statuses).toEqual(['stillsOnly']);
    expect(source.PlainPreview().props.previewOutput).toBe(
      camera.attached('preview').output,
    );
    expect(await source.takeStill(0)).toMatch(/^file:\/\/.*\.jpe?g$/);
  });

  test('releases all of 10,000 frames, with errors among them', async () => {
    await run();
    const faults = [undefined, undefined, 'buffer', 'import', 'drawing'];
    let expected = 1;
    for (const fault of fc.sample(fc.constantFrom(...faults), 5000)) {
      seen.setBlocking({...seen.getBlocking(), fails: fault === 'drawing'});
      camera.emitFrame(fault);
      camera.emitFrame();
      expected += fault === 'buffer' || fault === 'import' ? 1 : 2;
      expect(camera.borrowed).toEqual({frames: 0, buffers: 0, images: 0});
    }
    await pass();
    expect(seen.getBlocking().count).toBe(expected);
    expect(statuses).toEqual(['running']);
  });
});
