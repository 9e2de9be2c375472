import type { WorkoutSession } from '@lovage/content/wellness';

export interface ProgramProgress {
  /** The sessions done since the program was last begun. */
  doneIds: Set<string>;
  /** From 0 to 1. */
  share: number;
  isComplete: boolean;
  /** The first session again, once the program is complete. */
  next: WorkoutSession;
}

/** `finishedIds` runs from oldest to newest. A session after a complete program begins it anew. */
export function programProgress(
  sessions: WorkoutSession[],
  finishedIds: string[],
): ProgramProgress {
  const doneIds = new Set<string>();
  let latestIndex = -1;
  for (const id of finishedIds) {
    const index = sessions.findIndex((session) => session.id === id);
    if (index === -1) continue;
    if (doneIds.size === sessions.length) doneIds.clear();
    doneIds.add(id);
    latestIndex = index;
  }

  const isOpen = ({ id }: WorkoutSession): boolean => !doneIds.has(id);
  const next =
    sessions.slice(latestIndex + 1).find(isOpen) ??
    sessions.find(isOpen) ??
    sessions[0];
  if (!next) throw new Error('The workout program has no sessions.');

  return {
    doneIds,
    share: doneIds.size / sessions.length,
    isComplete: doneIds.size === sessions.length,
    next,
  };
}

export type SessionStatus = 'done' | 'next' | 'later';

export function statusOf(
  session: WorkoutSession,
  progress: ProgramProgress,
): SessionStatus {
  if (progress.doneIds.has(session.id)) return 'done';
  return session === progress.next ? 'next' : 'later';
}

interface ProgramWeek {
  week: number;
  sessions: WorkoutSession[];
}

export function weeksOf(sessions: WorkoutSession[]): ProgramWeek[] {
  const weeks = new Set(sessions.map(({ week }) => week));
  return [...weeks].map((week) => ({
    week,
    sessions: sessions.filter((session) => session.week === week),
  }));
}
