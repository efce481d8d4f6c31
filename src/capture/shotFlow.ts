import type {Trigger} from './capture';

export type ShotFlow =
  | {phase: 'idle'}
  /** `still` counts from 1, and is 0 while the camera is yet to start. */
  | {phase: 'shooting'; trigger: Trigger; still: number}
  /** Another screen is opening on the shot. A second one would replace it. */
  | {phase: 'handedOver'};

export type ShotEvent =
  | {type: 'triggered'; trigger: Trigger}
  | {type: 'stillAsked' | 'taken' | 'failed' | 'returned'};

export const IDLE: ShotFlow = {phase: 'idle'};

export function nextShotFlow(flow: ShotFlow, event: ShotEvent): ShotFlow {
  switch (flow.phase) {
    case 'idle':
      return event.type === 'triggered'
        ? {phase: 'shooting', trigger: event.trigger, still: 0}
        : flow;
    case 'shooting':
      if (event.type === 'stillAsked') {
        return {...flow, still: flow.still + 1};
      }
      if (event.type === 'taken') {
        return {phase: 'handedOver'};
      }
      return event.type === 'failed' ? IDLE : flow;
    case 'handedOver':
      return event.type === 'returned' ? IDLE : flow;
  }
}

/** Which of a burst's stills is being taken, from 1. Otherwise 0. */
export function burstProgress(flow: ShotFlow): number {
  return flow.phase === 'shooting' && flow.trigger === 'burst' ? flow.still : 0;
}
