export function createSessionPath(alarmId: string): string {
  return `session/${alarmId}`;
}

/** Returns the alarm id, or null if `path` is not a session path. */
export function parseSessionPath(path: string): string | null {
  return /^session\/([^/]+)\/?$/.exec(path)?.[1] ?? null;
}
