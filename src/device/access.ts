export type PermissionKind = 'camera' | 'microphone' | 'gallery';

/** `denied` may still be asked for; `blocked` needs the system's settings. */
export type PermissionAnswer =
  'granted' | 'limited' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  /** Android never answers `blocked` here, only to `request`. */
  check(kind: PermissionKind): Promise<PermissionAnswer>;
  request(kind: PermissionKind): Promise<PermissionAnswer>;
  openSystemSettings(): Promise<void>;
}
