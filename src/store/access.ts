import {createStore} from 'zustand';
import type {Permissions} from '../device/access';
import {
  askForAccess,
  readAccess,
  type Standing,
} from '../permissions/ensureAccess';

const INPUTS = ['camera', 'microphone'] as const;

type Input = (typeof INPUTS)[number];

export interface AccessState extends Record<Input, 'granted' | 'missing'> {
  /** The system will not ask again: only its settings can allow these. */
  refused: Record<Input, boolean>;
  refresh(): Promise<void>;
  /** Raises the system's questions, one after the other. */
  ask(...inputs: Input[]): Promise<void>;
}

export function createAccessStore(permissions: Permissions) {
  return createStore<AccessState>()((set, get) => {
    function record(input: Input, standing: Standing) {
      const {refused} = get();
      // Android reports a final refusal only to a request, so it is remembered.
      const stillRefused = standing === 'askable' && refused[input];
      set({
        [input]: standing === 'granted' ? 'granted' : 'missing',
        refused: {...refused, [input]: standing === 'refused' || stillRefused},
      });
    }

    return {
      camera: 'missing',
      microphone: 'missing',
      refused: {camera: false, microphone: false},
      async refresh() {
        await Promise.all(
          INPUTS.map(async input =>
            record(input, await readAccess(permissions, input)),
          ),
        );
      },
      async ask(...inputs) {
        for (const input of inputs) {
          record(input, await askForAccess(permissions, input));
        }
      },
    };
  });
}
