import {createCameraRig} from './cameraRig';
import {PLATFORMS} from './doubles/phone';

describe.each(PLATFORMS)('stills and zoom on %s', os => {
  let phone, camera, source, start, stream, run;

  beforeEach(() => {
    ({phone, camera, source, start, stream, run} = createCameraRig(os));
  });

  afterEach(() => expect(camera.crashes).toEqual([]));

  test('asks for 4:3 frames that Skia reads, and silent sRGB JPEGs', async () => {
    await run();
    await source.takeStill(0);
    expect(camera.attached('frames').output.options).toMatchObject({
      pixelFormat: os === 'ios' ? 'yuv' : 'native',
      // Android throws when it is asked to turn native buffers.
      enablePhysicalBufferRotation: os === 'ios',
      targetResolution: {width: 768, height: 1024},
    });
    const [{outputs, constraints}] = camera.configurations;
    expect(outputs[0].output.options).toMatchObject({
      containerFormat: 'jpeg',
      qualityPrioritization: 'speed',
      targetResolution: {width: 3024, height: 4032},
    });
    expect(constraints[0].videoDynamicRange.colorSpace).toBe('srgb');
    expect(camera.shots).toEqual([
      {flashMode: 'off', enableShutterSound: false},
    ]);
  });

  test('takes the next fastest mode where a lens lacks the fastest', async () => {
    camera.lenses.back.supportsSpeedQualityPrioritization = false;
    await run();
    const {options} = camera.attached('stills').output;
    expect(options.qualityPrioritization).toBe('balanced');
  });

  test('gives the fastest mode up once it has failed to deliver', async () => {
    const stills = () => camera.attached('stills').output;
    await run();
    await source.takeStill(0);
    await run();
    expect(stills().options.qualityPrioritization).toBe('speed');

    stills().capturePhotoToFile = () => new Promise(() => {});
    source.takeStill(0);
    await run();
    expect(stills().options.qualityPrioritization).toBe('balanced');
    await expect(source.takeStill(0)).resolves.toMatch(/\.jpe?g$/);
  });

  test('the largest still is 4:3, fits a texture and alone decides the mode', async () => {
    await run({largestStills: true});
    const {output} = camera.attached('stills');
    expect(output.options).toMatchObject({
      qualityPrioritization: 'quality',
      targetResolution: {width: os === 'ios' ? 8064 : 8160},
    });
    expect(camera.configurations[0].constraints.slice(1)).toEqual([
      {resolutionBias: output},
    ]);
  });

  test('refuses to shoot before it runs and after it stops', async () => {
    await expect(source.takeStill(0)).rejects.toThrow();
    const stop = start();
    await expect(source.takeStill(0)).rejects.toThrow();
    await stream();
    stop();
    await expect(source.takeStill(0)).rejects.toThrow();
    expect(camera.shots).toEqual([]);
  });

  test('a failed still leaves no file, and spares the one before', async () => {
    await run();
    const kept = await source.takeStill(0);
    camera.refuses.capture = true;
    await expect(source.takeStill(0)).rejects.toThrow('Camera is closed');
    expect([...phone.disk.files.keys()]).toEqual([kept.slice(7)]);
  });

  test('zooms within the lens, and starts at 1', async () => {
    expect(source.zoomTo(3)).toBe(1);
    const stop = await run();
    expect(source.zoomTo(0.1)).toBe(os === 'ios' ? 1 : 0.6);
    expect(source.zoomTo(500)).toBe(os === 'ios' ? 10 : 8);
    expect([source.zoomTo(2.5), camera.zoom]).toEqual([2.5, 2.5]);
    stop();
    await run();
    expect(camera.zoom).toBe(1);
  });
});
