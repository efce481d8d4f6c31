/**
 * State that outlives a call. A worklet gets copies of module variables, so
 * only its runtime's global object can keep anything.
 */
export function perRuntime<State>(key: string, create: () => State): State {
  'worklet';
  const kept = globalThis as unknown as Record<string, State | undefined>;
  const slot = `glitchCamera.${key}`;
  const state = kept[slot] ?? create();
  kept[slot] = state;
  return state;
}
