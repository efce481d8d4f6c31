import type {
  PermissionAnswer,
  PermissionKind,
  Permissions,
} from '../device/access';

/** `askable` can raise the system's question; `refused` needs its settings. */
export type Standing = 'granted' | 'askable' | 'refused';

const STANDINGS: Record<PermissionAnswer, Standing> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'askable',
  blocked: 'refused',
  unavailable: 'refused',
};

/** A call that fails has settled nothing, so it can be tried again. */
function standingOf(call: Promise<PermissionAnswer>): Promise<Standing> {
  return call.then(
    answer => STANDINGS[answer],
    () => 'askable',
  );
}

export function readAccess(
  permissions: Permissions,
  kind: PermissionKind,
): Promise<Standing> {
  return standingOf(permissions.check(kind));
}

/** Raises the system's question only when its answer could change anything. */
export async function askForAccess(
  permissions: Permissions,
  kind: PermissionKind,
): Promise<Standing> {
  const standing = await readAccess(permissions, kind);
  return standing === 'askable'
    ? standingOf(permissions.request(kind))
    : standing;
}

export async function ensureAccess(
  permissions: Permissions,
  kind: PermissionKind,
): Promise<boolean> {
  return (await askForAccess(permissions, kind)) === 'granted';
}
