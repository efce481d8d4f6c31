import {bootPhone, pass, PLATFORMS} from './doubles/phone';

const base64 = text => Buffer.from(text).toString('base64');

describe.each(PLATFORMS)('files on %s', os => {
  let device, disk, system, tempFiles;
  const leftOver = () => [...disk.files.keys(), ...disk.folders];

  beforeEach(() => {
    ({device, disk, system} = bootPhone(os));
    ({tempFiles} = device);
  });

  test('equal names never collide, and removing leaves nothing', async () => {
    const uris = await Promise.all(
      ['one', 'two'].map(text => tempFiles.write('a.png', base64(text))),
    );
    expect(uris).toEqual(Array(2).fill(expect.stringMatching(/\/a\.png$/)));
    expect([...disk.files.values()].map(String)).toEqual(['one', 'two']);
    await Promise.all([...uris, ...uris].map(tempFiles.remove));
    expect(leftOver()).toEqual([]);
  });

  test('a write to a full disk fails and leaves nothing', async () => {
    disk.freeSpace = 2;
    await expect(tempFiles.write('a.png', base64('photo'))).rejects.toThrow();
    expect(leftOver()).toEqual([]);
    expect(await tempFiles.freeBytes()).toBe(2);
  });

  test("clearing takes the camera's files too, and no one else's", async () => {
    await tempFiles.clear();
    const temporary = disk.temporary.replace(/\/$/, '');
    const still = os === 'ios' ? 'E621E1F8.jpeg' : 'VisionCamera_1.jpg';
    disk.files.set(`${temporary}/${still}`, Buffer.from('still'));
    disk.files.set(`${temporary}/shaders.bin`, Buffer.from('not ours'));
    await tempFiles.write('a.png', base64('photo'));
    await tempFiles.clear();
    expect(leftOver()).toEqual([`${temporary}/shaders.bin`]);
  });

  test('reading a missing file fails at once', async () => {
    await expect(tempFiles.read('file:///gone.jpg')).rejects.toThrow('gone');
  });

  test('a load that does not settle fails, and is freed if it comes', async () => {
    const uri = await tempFiles.write('a.png', base64('photo'));
    const late = {dispose: jest.fn()};
    require('@shopify/react-native-skia').Skia.Data.fromURI = () =>
      new Promise(resolve => setTimeout(resolve, 60_000, late));
    const failure = tempFiles.read(uri).catch(error => error.message);
    await pass(11_000);
    expect(await failure).toMatch("couldn't be read");
    await pass(60_000);
    expect(late.dispose).toHaveBeenCalledTimes(1);
  });

  test('the gallery needs no more than leave to add', async () => {
    await device.permissions.request('gallery');
    await device.gallery.add(await tempFiles.write('a.png', base64('photo')));
    expect(system.gallery).toEqual([
      {name: 'a.png', bytes: Buffer.from('photo')},
    ]);
  });

  test('a cancelled share is no error', async () => {
    system.cancelsShare = true;
    const uri = await tempFiles.write('a.png', base64('photo'));
    expect(await device.shareSheet.share(uri, 'image/png')).toBe('cancelled');
  });

  test('only Android keeps a shared file, until the next start', async () => {
    const uri = await tempFiles.write('a.png', base64('photo'));
    expect(await device.shareSheet.share(uri, 'image/png')).toBe('shared');
    await tempFiles.remove(uri);
    const [{url, type, read}] = system.shared;
    expect(url).toMatch(/^file:\/\/\/app\/cache\/.*\/a\.png$/);
    expect(type).toBe('image/png');
    expect(read()?.toString()).toBe(os === 'android' ? 'photo' : undefined);
    await tempFiles.clear();
    expect(leftOver()).toEqual([]);
  });
});
