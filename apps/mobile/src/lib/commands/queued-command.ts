/** What an App Intent leaves for the app. */
export interface QueuedCommand {
  kind: string;
  ml?: number;
  /** When it was said, in milliseconds since 1970. */
  at: number;
}

const longestWaitMs = 2 * 60 * 1000;

/** A record can be stored late, under the time it was said. A screen or a timer is only wanted at once. */
export function isStillWanted(
  { kind, at }: QueuedCommand,
  noticeAcceptedAt: string,
  now: number,
): boolean {
  if (at <= Date.parse(noticeAcceptedAt)) return false;

  const isRecord = kind === 'logWater' || kind === 'markSupplementsTaken';
  return isRecord || now - at <= longestWaitMs;
}
