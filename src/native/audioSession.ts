import {AudioManager, type SessionOptions} from 'react-native-audio-api';
import {createQueue} from './queue';

type User = 'microphone' | 'volumeKeys';

// Both mix with other apps, so the user's music plays on.
const LISTENING: SessionOptions = {
  iosCategory: 'playAndRecord',
  iosMode: 'default',
  iosOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP'],
  iosAllowHaptics: true,
};
const SILENT: SessionOptions = {iosCategory: 'ambient', iosMode: 'default'};

const users = new Set<User>();
const inTurn = createQueue();

function update(): Promise<void> {
  return inTurn(async () => {
    if (users.size > 0) {
      AudioManager.setAudioSessionOptions(
        users.has('microphone') ? LISTENING : SILENT,
      );
    }
    await AudioManager.setAudioSessionActivity(users.size > 0);
  });
}

/** iOS has one audio session for the whole app. Android ignores this. */
export function joinAudioSession(user: User): Promise<void> {
  users.add(user);
  return update();
}

export function leaveAudioSession(user: User): void {
  users.delete(user);
  update();
}
