import amounts from '../data/locales/en/app/amounts.json';
import backup from '../data/locales/en/app/backup.json';
import common from '../data/locales/en/app/common.json';
import cook from '../data/locales/en/app/cook.json';
import habits from '../data/locales/en/app/habits.json';
import journal from '../data/locales/en/app/journal.json';
import labs from '../data/locales/en/app/labs.json';
import logs from '../data/locales/en/app/logs.json';
import meditations from '../data/locales/en/app/meditations.json';
import notice from '../data/locales/en/app/notice.json';
import onboarding from '../data/locales/en/app/onboarding.json';
import pantry from '../data/locales/en/app/pantry.json';
import phases from '../data/locales/en/app/phases.json';
import planner from '../data/locales/en/app/planner.json';
import recipe from '../data/locales/en/app/recipe.json';
import recipes from '../data/locales/en/app/recipes.json';
import reminders from '../data/locales/en/app/reminders.json';
import scan from '../data/locales/en/app/scan.json';
import settings from '../data/locales/en/app/settings.json';
import shopping from '../data/locales/en/app/shopping.json';
import supplements from '../data/locales/en/app/supplements.json';
import system from '../data/locales/en/app/system.json';
import today from '../data/locales/en/app/today.json';
import track from '../data/locales/en/app/track.json';
import voice from '../data/locales/en/app/voice.json';
import widgets from '../data/locales/en/app/widgets.json';
import workouts from '../data/locales/en/app/workouts.json';

export const appStrings = {
  en: {
    amounts,
    backup,
    common,
    cook,
    habits,
    journal,
    labs,
    logs,
    meditations,
    notice,
    onboarding,
    pantry,
    phases,
    planner,
    recipe,
    recipes,
    reminders,
    scan,
    settings,
    shopping,
    supplements,
    system,
    today,
    track,
    voice,
    widgets,
    workouts,
  },
};
