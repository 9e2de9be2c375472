import { editorRoute, logRoutes } from '../logs/routes';
import type {
  LocalNotification,
  Trigger,
} from '../notifications/local-notification';
import { everyDay, isEveryDay } from '../routines/weekdays';
import {
  dayOf,
  momentOf,
  shiftDay,
  weekdayOf,
  type ClockTime,
} from '../time/days';

export interface Reminder {
  kind: 'supplement' | 'habit';
  id: number;
  name: string;
  time: ClockTime;
  days: number[];
}

export interface ReminderWords {
  /** The body of a reminder that comes alone, under the item's name. */
  supplement: string;
  habit: string;
  /** The title of reminders that come together. */
  several: string;
  refill: string;
  list(names: string[]): string;
}

/** The reminders that come together as one notification. */
interface Slot {
  id: string;
  trigger: Trigger;
  reminders: Reminder[];
}

/** iOS keeps 64 pending notifications and silently drops the rest. Cook timers get four. */
const mostPending = 60;

/** Repeating notifications if they fit. Otherwise dated ones, which must be planned again before they run out. */
export function planReminders(
  reminders: Reminder[],
  now: Date,
  words: ReminderWords,
): LocalNotification[] {
  const times = [...new Set(reminders.map(({ time }) => time))].sort();
  const repeating = times.flatMap((time) => repeatingSlots(reminders, time));
  if (repeating.length <= mostPending)
    return repeating.map((slot) => toNotification(slot, words));

  return datedSlots(reminders, times, now).map((slot, index) => {
    const notification = toNotification(slot, words);
    return index === mostPending - 1
      ? { ...notification, body: `${words.refill}\n${notification.body}` }
      : notification;
  });
}

function dueAt(
  reminders: Reminder[],
  weekday: number,
  time: ClockTime,
): Reminder[] {
  return reminders.filter(
    (reminder) => reminder.time === time && reminder.days.includes(weekday),
  );
}

function repeatingSlots(all: Reminder[], time: ClockTime): Slot[] {
  const clock = {
    hour: Number(time.slice(0, 2)),
    minute: Number(time.slice(3)),
  };
  const reminders = all.filter((reminder) => reminder.time === time);

  if (reminders.every(({ days }) => isEveryDay(days)))
    return [
      { id: `daily-${time}`, trigger: { kind: 'daily', ...clock }, reminders },
    ];

  return everyDay
    .map((weekday): Slot => ({
      id: `weekly-${weekday}-${time}`,
      trigger: { kind: 'weekly', weekday, ...clock },
      reminders: dueAt(reminders, weekday, time),
    }))
    .filter((slot) => slot.reminders.length > 0);
}

function datedSlots(all: Reminder[], times: ClockTime[], now: Date): Slot[] {
  const slots: Slot[] = [];

  for (
    let day = dayOf(now);
    slots.length < mostPending;
    day = shiftDay(day, 1)
  ) {
    const weekday = weekdayOf(day);
    for (const time of times) {
      const reminders = dueAt(all, weekday, time);
      if (reminders.length === 0) continue;

      const at = momentOf(day, time).getTime();
      if (at > now.getTime())
        slots.push({
          id: `${day}-${time}`,
          trigger: { kind: 'once', at },
          reminders,
        });
    }
  }
  return slots.slice(0, mostPending);
}

function toNotification(
  { id, trigger, reminders }: Slot,
  words: ReminderWords,
): LocalNotification {
  return {
    id: `reminder-${id}`,
    channel: 'reminders',
    trigger,
    ...contentOf(reminders, words),
  };
}

function contentOf(
  reminders: Reminder[],
  words: ReminderWords,
): Pick<LocalNotification, 'title' | 'body' | 'href'> {
  const [first, ...others] = reminders;
  if (first && others.length === 0)
    return {
      title: first.name,
      body: words[first.kind],
      href: editorRoute(first.kind, first.id),
    };

  const isOneKind = first && others.every(({ kind }) => kind === first.kind);
  return {
    title: words.several,
    body: words.list(reminders.map(({ name }) => name)),
    href: isOneKind ? logRoutes[first.kind] : '/',
  };
}
