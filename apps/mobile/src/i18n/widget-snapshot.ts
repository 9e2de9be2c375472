import type { Language } from '@lovage/content';
import type { TFunction } from 'i18next';
import { formatsFor } from '@/lib/locale/formats';
import type { HistoryDay } from '@/lib/logs/history';
import { logRoutes } from '@/lib/logs/routes';
import { toFluidOunces } from '@/lib/logs/water';
import type { PlannedMeal } from '@/lib/plan/plan-slot';
import type { Ticked } from '@/lib/routines/checklist';
import { tally, type Tally } from '@/lib/routines/tally';
import type { Settings } from '@/lib/settings/settings';
import { daysFrom, weekdayOf, type Day } from '@/lib/time/days';
import type {
  WidgetFace,
  WidgetFaces,
  WidgetName,
  WidgetSnapshot,
} from '@/lib/widgets/snapshot';
import { recipeTitle } from './kitchen-phrases';
import { listText } from './phrases';

export const snapshotDayCount = 7;

const routes: Record<WidgetName, string> = {
  water: logRoutes.water,
  supplements: logRoutes.supplement,
  plan: '/planner',
};

type WidgetSettings = Pick<Settings, 'lang' | 'units' | 'waterGoal_ml'>;
type Body = Omit<WidgetFace, 'title' | 'url'>;

interface WidgetRecords {
  today: Day;
  waterTodayMl: number;
  checklists: HistoryDay<Ticked<{ name: string }>>[];
  slots: PlannedMeal[];
}

/** Everything the widgets show in the coming days, already worded, since they draw without the app. */
export function widgetSnapshot(
  t: TFunction,
  settings: WidgetSettings,
  { today, waterTodayMl, checklists, slots }: WidgetRecords,
): WidgetSnapshot {
  const formats = formatsFor(settings.lang);

  const days = daysFrom(today, snapshotDayCount).map((day) => {
    const weekday = formats.weekday(weekdayOf(day), 'shortWeekday');
    const due = checklists.find(({ date }) => date === day)?.items ?? [];
    const meals = slots.filter(({ date }) => date === day);
    const bodies = {
      water: waterBody(t, day === today ? waterTodayMl : 0, settings),
      supplements: supplementsBody(t, tally(due)),
      plan: planBody(t, meals, settings.lang),
    };

    // Android can redraw a while after midnight, so each face names its day.
    const faces = linkedFaces((name) => ({
      title: `${weekday} · ${t(`system.widgets.${name}.name`)}`,
      ...bodies[name],
    }));
    return { day, faces };
  });

  return { ...blankSnapshot(t), days };
}

/** Holds no record, and asks to open the app. */
export function blankSnapshot(t: TFunction): WidgetSnapshot {
  return {
    days: [],
    fallback: linkedFaces((name) => ({
      title: t(`system.widgets.${name}.name`),
      lines: [t('widgets.openApp')],
    })),
  };
}

function linkedFaces(
  faceOf: (name: WidgetName) => Omit<WidgetFace, 'url'>,
): WidgetFaces {
  function linked(name: WidgetName): WidgetFace {
    return { ...faceOf(name), url: `lovage://${routes[name]}` };
  }

  return {
    water: linked('water'),
    supplements: linked('supplements'),
    plan: linked('plan'),
  };
}

function waterBody(
  t: TFunction,
  ml: number,
  { lang, units, waterGoal_ml: goalMl }: WidgetSettings,
): Body {
  if (ml === 0) return { lines: [t('widgets.noWater')] };

  const { number } = formatsFor(lang);
  const goal = t('today.waterGoal', { goal: number(goalMl) });
  const ounces = t('today.waterOunces', {
    total: number(toFluidOunces(ml), 0),
    goal: number(toFluidOunces(goalMl), 0),
  });
  return {
    figure: number(ml, 0),
    lines: units === 'imperial' ? [goal, ounces] : [goal],
    progress: { share: Math.min(1, ml / goalMl), color: 'water' },
  };
}

function supplementsBody(t: TFunction, { done, total, left }: Tally): Body {
  if (total === 0) return { lines: [t('today.noneDue')] };

  return {
    figure: t('voice.summary.doneOf', { done, total }),
    lines: [left.length > 0 ? listText(t, left) : t('widgets.allTaken')],
    progress: { share: done / total, color: 'positive' },
  };
}

function planBody(
  t: TFunction,
  meals: PlannedMeal[],
  language: Language,
): Body {
  if (meals.length === 0) return { lines: [t('widgets.noMeals')] };

  return {
    lines: meals.map(({ meal, recipeId }) =>
      t('widgets.meal', {
        meal: t(`common.meals.${meal}`),
        recipe: recipeTitle(t, recipeId, language),
      }),
    ),
  };
}
