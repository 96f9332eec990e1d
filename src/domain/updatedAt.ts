/** Increases even if the clock was set back, because a restore keeps the later `updatedAt`. */
export function getNextUpdatedAt(stored: { updatedAt: number }, nowEpochMs: number): number {
  return Math.max(nowEpochMs, stored.updatedAt + 1);
}
