import { momentOf, shiftDay, type Day } from '../time/days';

export const widgetNames = ['water', 'supplements', 'plan'] as const;

export type WidgetName = (typeof widgetNames)[number];

/** Each widget's Swift and Java type. Renaming one removes it from users' home screens. */
export const nativeWidgetNames: Record<WidgetName, string> = {
  water: 'WaterWidget',
  supplements: 'SupplementsWidget',
  plan: 'PlanWidget',
};

/** What one widget shows. iOS stores it as a property list, which can't hold null or undefined. */
export interface WidgetFace {
  title: string;
  figure?: string;
  lines: string[];
  /** The share is from 0 to 1. */
  progress?: { share: number; color: 'water' | 'positive' };
  url: string;
}

export type WidgetFaces = Record<WidgetName, WidgetFace>;

export interface WidgetSnapshot {
  /** Consecutive days. */
  days: { day: Day; faces: WidgetFaces }[];
  /** For any other day. */
  fallback: WidgetFaces;
}

export function facesOn(snapshot: WidgetSnapshot, today: Day): WidgetFaces {
  return (
    snapshot.days.find(({ day }) => day === today)?.faces ?? snapshot.fallback
  );
}

/** Each local midnight at which the widgets change, the last one to the fallback. */
export function timelineOf(
  snapshot: WidgetSnapshot,
  today: Day,
): { date: Date; faces: WidgetFaces }[] {
  const nextDays = snapshot.days
    .map(({ day }) => shiftDay(day, 1))
    .filter((day) => day > today);

  return [today, ...nextDays].map((day) => ({
    date: momentOf(day, '00:00'),
    faces: facesOn(snapshot, day),
  }));
}
