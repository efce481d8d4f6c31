import * as v from 'valibot';
import {subscribeWithSelector} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';

/** The first option is the default. */
function oneOf<const Options extends [string, ...string[]]>(
  ...options: Options
) {
  return v.optional(v.picklist(options), options[0] as Options[number]);
}

const access = oneOf('allowed', 'refused');

const FIELDS = {
  source: oneOf('scene', 'webcam'),
  /** In a calm room nothing moves or sounds until it is told to. */
  room: oneOf('lively', 'calm'),
  lights: oneOf('on', 'off'),
  hold: oneOf('upright', 'right', 'upsideDown', 'left'),
  app: oneOf('front', 'background'),
  cameraAccess: access,
  microphoneAccess: access,
  galleryAccess: access,
  camera: oneOf('working', 'lost', 'hanging', 'interrupted', 'stillsOnly'),
  sensorSize: oneOf('12MP', '2MP', '24MP', '50MP'),
  motionSensors: oneOf('present', 'missing'),
  disk: oneOf('free', 'full'),
  share: oneOf('shared', 'cancelled'),
};

const schema = v.strictObject(FIELDS);

/** The state of the pretend phone and of the room that it is in. */
export type Conditions = v.InferOutput<typeof schema>;

function fromAddress(): Conditions {
  const query = Object.fromEntries(new URLSearchParams(location.search));
  const parsed = v.safeParse(v.object(FIELDS), query);
  if (!parsed.success) {
    throw new Error(
      `The address has a wrong value. ${v.summarize(parsed.issues)}`,
    );
  }
  return parsed.output;
}

export const conditions = createStore(subscribeWithSelector(fromAddress));

export function setConditions(changes: Partial<Conditions>): void {
  conditions.setState(now => v.parse(schema, {...now, ...changes}));
}

export function currentHold() {
  return ({upright: 0, right: 1, upsideDown: 2, left: 3} as const)[
    conditions.getState().hold
  ];
}
