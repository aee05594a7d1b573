/** The later `updatedAt` wins the whole record; a tie goes to the greater device id. */
export function isNewerVersion(candidate, stored) {
  if (!stored) {
    return true;
  }
  return candidate.updatedAt === stored.updatedAt
    ? candidate.deviceId > stored.deviceId
    : candidate.updatedAt > stored.updatedAt;
}

/** Returns `previous` with `changes`, stamped to win over it whatever the clock says. */
export function createNextVersion(previous, changes, {createdAt, deviceId}) {
  return {
    ...previous,
    ...changes,
    updatedAt: Math.max(createdAt, (previous?.updatedAt ?? 0) + 1),
    deviceId,
  };
}
