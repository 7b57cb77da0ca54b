import type { Usage } from './types';

/** Queued parses count as used, as they do in the server's admission check. */
export function getUsedParseCount(usage: Usage): number {
  return usage.parsesUsed + usage.parsesQueued;
}

export function getRemainingParseCount(usage: Usage): number {
  return Math.max(0, usage.parseLimit - getUsedParseCount(usage));
}
