import {createStore} from 'zustand/vanilla';
import {decodePhoto, type OwnPhoto} from '../feeds/photoFeed';
import {checkVideo} from '../feeds/videoFeed';
import {decodeSound} from '../sound/liveSound';

interface OwnFiles {
  /** With no `photo`, the file is a video. */
  picture: {file: File; photo?: OwnPhoto} | null;
  sound: {file: File; buffer: AudioBuffer} | null;
}

/** Files that take the place of the chosen source's picture or sound. */
export const ownFiles = createStore<OwnFiles>(() => ({
  picture: null,
  sound: null,
}));

const READERS: Record<string, (file: File) => Promise<Partial<OwnFiles>>> = {
  image: async file => ({picture: {file, photo: await decodePhoto(file)}}),
  video: file => checkVideo(file).then(() => ({picture: {file}})),
  audio: async file => ({sound: {file, buffer: await decodeSound(file)}}),
};

/** Rejects with a message for the user, and then changes nothing. */
export async function loadOwnFile(file: File): Promise<void> {
  const [kind] = file.type.split('/');
  if (file.size === 0) {
    throw new Error(`${file.name} is empty.`);
  }
  if (!Object.hasOwn(READERS, kind)) {
    throw new Error(`${file.name} is not a photo, a video or a sound.`);
  }
  try {
    ownFiles.setState(await READERS[kind](file));
  } catch (cause) {
    throw new Error(
      `${file.name} can't be decoded. It is damaged, too large, or in a form of ${file.type} that this browser doesn't read.`,
      {cause},
    );
  }
}
