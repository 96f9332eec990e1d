import { DAY_MS, MINUTE_MS } from './duration';
import type { LocalMs } from './localTime';

interface ZoneCache {
  formatter: Intl.DateTimeFormat;
  offsetByEpochMs: Map<number, number>;
}

// Intl is slow on Hermes, so each zone has one formatter and each instant is formatted once.
const zoneCaches = new Map<string, ZoneCache>();

function getZoneCache(timeZone: string): ZoneCache {
  let cache = zoneCaches.get(timeZone);
  if (cache === undefined) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
    cache = { formatter, offsetByEpochMs: new Map() };
    zoneCaches.set(timeZone, cache);
  }
  return cache;
}

/** `epochMs` must be a whole minute. Parses `format()`, as `formatToParts` is faulty on iOS. */
function readOffsetMs(epochMs: number, { formatter, offsetByEpochMs }: ZoneCache): number {
  let offsetMs = offsetByEpochMs.get(epochMs);
  if (offsetMs === undefined) {
    const fields = formatter.format(epochMs).split(/\D+/).map(Number);
    const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields;
    // With hour12 set to false, en-US can print midnight as hour 24.
    offsetMs = Date.UTC(year, month - 1, day, hour % 24, minute) - epochMs;
    offsetByEpochMs.set(epochMs, offsetMs);
  }
  return offsetMs;
}

function getOffsetMs(epochMs: number, timeZone: string): number {
  const cache = getZoneCache(timeZone);
  const dayStartMs = Math.floor(epochMs / DAY_MS) * DAY_MS;
  const dayStartOffsetMs = readOffsetMs(dayStartMs, cache);
  const hasTransition = dayStartOffsetMs !== readOffsetMs(dayStartMs + DAY_MS, cache);
  return hasTransition
    ? readOffsetMs(Math.floor(epochMs / MINUTE_MS) * MINUTE_MS, cache)
    : dayStartOffsetMs;
}

/** Positive east of Greenwich. */
export function getUtcOffsetMinutes(epochMs: number, timeZone: string): number {
  return getOffsetMs(epochMs, timeZone) / MINUTE_MS;
}

export function toLocalMs(epochMs: number, timeZone: string): LocalMs {
  return epochMs + getOffsetMs(epochMs, timeZone);
}

/** Returns the UTC offset for the hours around `localMs`, or null within a day of a transition. */
export function findStableOffsetMs(localMs: LocalMs, timeZone: string): number | null {
  const offsetMs = getOffsetMs(localMs - DAY_MS, timeZone);
  return offsetMs === getOffsetMs(localMs + DAY_MS, timeZone) ? offsetMs : null;
}

/**
 * A repeated local time resolves to its first pass. A local time that a transition removes moves
 * forward by the gap, so `toLocalMs` of the result differs from `localMs`.
 */
export function toEpochMs(localMs: LocalMs, timeZone: string): number {
  const earlierOffsetMs = getOffsetMs(localMs - DAY_MS, timeZone);
  const laterOffsetMs = getOffsetMs(localMs + DAY_MS, timeZone);
  const needsLaterOffset =
    earlierOffsetMs !== laterOffsetMs &&
    getOffsetMs(localMs - earlierOffsetMs, timeZone) !== earlierOffsetMs &&
    getOffsetMs(localMs - laterOffsetMs, timeZone) === laterOffsetMs;
  return localMs - (needsLaterOffset ? laterOffsetMs : earlierOffsetMs);
}
