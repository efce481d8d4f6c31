import type {MicFrame, MicSource} from '../../src/device/microphone';
import {hearMicrophone, hearSoundFile} from '../sound/liveSound';
import {hearScriptedRoom} from '../sound/scriptedRoom';
import {CLAP, HISS, play, type Player} from '../sound/voices';
import {whileRunning} from '../world/activity';
import {onAct} from '../world/acts';
import {follow} from '../world/follow';

export const microphone: MicSource = {
  listen(listener) {
    let addClap: Player | undefined;
    const addHiss = play(HISS);

    const onFrame = (frame: MicFrame) => {
      addClap?.(frame);
      listener.onFrame(frame);
    };
    // Digital silence would sink the noise floor, as no real room does.
    const inRoom = (frame: MicFrame) => {
      addHiss(frame);
      onFrame(frame);
    };

    return whileRunning(
      'microphone',
      onAct('clap', () => (addClap = play(CLAP))),
      follow(
        ({source, sound, microphoneAccess}) => ({
          source,
          sound,
          microphoneAccess,
        }),
        ({source, sound, microphoneAccess}, signal) => {
          const hear = async () => {
            if (microphoneAccess === 'refused') {
              throw new Error('Microphone access was refused');
            } else if (sound) {
              await hearSoundFile(sound.buffer, inRoom, signal);
            } else if (source === 'webcam') {
              await hearMicrophone(onFrame, signal);
            } else {
              hearScriptedRoom(inRoom, signal);
            }
          };
          hear().catch(() => signal.aborted || listener.onUnavailable());
        },
      ),
    );
  },
};
