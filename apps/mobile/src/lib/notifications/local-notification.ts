export type Channel = 'reminders' | 'timers';

export type Trigger =
  | { kind: 'daily'; hour: number; minute: number }
  /** Weekday 0 is Sunday. */
  | { kind: 'weekly'; weekday: number; hour: number; minute: number }
  /** Milliseconds since 1970. */
  | { kind: 'once'; at: number };

export interface LocalNotification {
  id: string;
  channel: Channel;
  title: string;
  body: string;
  /** The route that a tap opens. */
  href: string;
  trigger: Trigger;
}

/** Leaves alone what is already right, since rescheduling would drop an alarm that is running late. */
export function diffNotifications(
  scheduled: LocalNotification[],
  wanted: LocalNotification[],
  now: number,
): { stale: LocalNotification[]; missing: LocalNotification[] } {
  return {
    stale: without(scheduled, wanted),
    // One whose time has passed is missing because it was delivered.
    missing: without(wanted, scheduled).filter(
      ({ trigger }) => trigger.kind !== 'once' || trigger.at > now,
    ),
  };
}

function without(
  notifications: LocalNotification[],
  others: LocalNotification[],
): LocalNotification[] {
  const excluded = new Set(others.map((other) => JSON.stringify(other)));
  return notifications.filter(
    (notification) => !excluded.has(JSON.stringify(notification)),
  );
}
