import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import type {ContextCues} from '../ambient/cues';

const HOUR_MS = 3_600_000;

/** The first 32 bits of the numbers' SHA-256, as eight hex digits. */
function shortHash(numbers: number[]): string {
  const bytes = new Uint8Array(Float64Array.from(numbers).buffer);
  return bytesToHex(sha256(bytes)).slice(0, 8);
}

/** Coarse steps, since the cues are approximate by design. */
function quantise(cues: ContextCues): number[] {
  return [
    cues.timestamp.getTime() / HOUR_MS,
    cues.moonPhase * 8,
    cues.headingDeg === null ? -1 : cues.headingDeg / 45,
    cues.rhythm * 4,
    (cues.soundTilt + 1) * 4,
    cues.colourfulness * 4,
  ].map(Math.floor);
}

/** `randomBits` come from a secure source, so a seed gives no cue away. */
export function drawSeed(randomBits: number, cues: ContextCues): number {
  // eslint-disable-next-line no-bitwise
  return (randomBits ^ parseInt(shortHash(quantise(cues)), 16)) >>> 0;
}

/** "XXXX-XXXX". */
export function photoId(seed: number, timestamp: Date): string {
  const hex = shortHash([seed, timestamp.getTime()]).toUpperCase();
  return `${hex.slice(0, 4)}-${hex.slice(4)}`;
}
