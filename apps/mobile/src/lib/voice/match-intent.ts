import type { Intent } from './intent';
import { phraseTables } from './phrase-tables';
import { readAmount } from './read-amount';
import { readWords } from './read-words';
import type { VoiceLanguage } from './voice-languages';
import { amountRoles, type Role } from './word';

/** Longer text is refused unread. */
export const maxCommandLength = 200;

// A command runs only if every word of the sentence has a role that fits it.
// So "coconut", "tomorrow" or "Anna" stops a write without being listed anywhere.
const courtesyRoles: Role[] = ['greeting', 'request', 'link', 'today', 'and'];
const neutralRoles: Role[] = [...courtesyRoles, 'filler', 'opener', 'setting'];
const bareWaterRoles: Role[] = [
  ...courtesyRoles,
  ...amountRoles,
  'water',
  'waterDetail',
];
const intakeRoles: Role[] = [
  ...neutralRoles,
  'add',
  'record',
  'drank',
  'finished',
  'circumstance',
];
const waterRoles: Role[] = [...intakeRoles, ...bareWaterRoles];
const supplementRoles: Role[] = [...intakeRoles, 'supplements', 'took'];
const workoutRoles: Role[] = [...neutralRoles, 'workout', 'start', 'article'];
const summaryTopics: Role[] = [
  'water',
  'supplements',
  'drank',
  'progress',
  'today',
];

/** The command in a spoken or typed sentence. An amount comes back as heard, even out of range. */
export function matchIntent(
  text: string,
  language: VoiceLanguage,
): Intent | null {
  if (text.length > maxCommandLength) return null;
  const words = readWords(text, phraseTables[language]);
  const roles = markCircumstances(words.map((word) => word.role));
  if (roles.includes('refusal')) return null;

  const asks = isQuestion(text, roles);
  if (wantsSummary(roles, asks)) return { kind: 'daySummary' };
  if (asks) return null;
  if (marksSupplements(roles)) return { kind: 'markSupplementsTaken' };
  if (startsWorkout(roles)) return { kind: 'startWorkout' };
  const ml = logsWater(roles) ? readAmount(words) : null;
  return ml === null ? null : { kind: 'logWater', ml };
}

/** The noun of "after my run" or "before the workout" says when, not what. */
function markCircumstances(roles: Role[]): Role[] {
  let followsSetting = false;
  return roles.map((role, index) => {
    const isSettingNoun = followsSetting;
    if (role !== 'link') followsSetting = role === 'setting';
    if (isSettingNoun && role === 'workout' && !roles.includes('start'))
      return 'filler';
    if (isSettingNoun && role === 'unknown' && roles[index + 1] !== 'water')
      return 'circumstance';
    return role;
  });
}

function isQuestion(text: string, roles: Role[]): boolean {
  const firstRole = roles.find((role) => role !== 'greeting' && role !== 'and');
  // Greek ends a question with a semicolon.
  const hasQuestionMark = /[?¿？]|[;\u037e]\s*$/.test(text);
  return (
    roles.includes('question') ||
    firstRole === 'opener' ||
    (hasQuestionMark && !roles.includes('request'))
  );
}

/** The summary stores nothing, so each further cue excuses one unknown word. */
function wantsSummary(roles: Role[], asks: boolean): boolean {
  const isNamed = roles.includes('summary');
  if (!isNamed && !asks) return false;
  const topics = summaryTopics.filter((topic) => roles.includes(topic)).length;
  const furtherCues = isNamed ? topics + Number(asks) : topics - 1;
  return roles.filter((role) => role === 'unknown').length <= furtherCues;
}

function marksSupplements(roles: Role[]): boolean {
  const finishedTodays = roles.includes('finished') && roles.includes('today');
  const saysTaken =
    finishedTodays || hasAny(roles, ['took', 'drank', 'record']);
  return (
    saysTaken &&
    roles.includes('supplements') &&
    hasOnly(roles, supplementRoles)
  );
}

function startsWorkout(roles: Role[]): boolean {
  return (
    roles.includes('start') &&
    roles.includes('workout') &&
    hasOnly(roles, workoutRoles)
  );
}

function logsWater(roles: Role[]): boolean {
  if (!hasOnly(roles, waterRoles) || hasClockTime(roles)) return false;
  const namesWater = roles.includes('water');
  const isMeasured = hasAny(roles, ['unit', 'container']);
  if (roles.includes('record')) return namesWater || isMeasured;
  // "I had a glass" is as likely to be wine.
  if (roles.includes('drank')) return namesWater || roles.includes('unit');
  // "Add water after the rice" is cooking.
  if (roles.includes('add'))
    return (namesWater || isMeasured) && !roles.includes('circumstance');
  return (
    namesWater &&
    isMeasured &&
    (roles.includes('finished') || hasOnly(roles, bareWaterRoles))
  );
}

/** Polish "o 8 szklankę" is a glass at eight, not eight glasses. */
function hasClockTime(roles: Role[]): boolean {
  return roles.some(
    (role, index) =>
      roles[index - 1] === 'setting' &&
      (role === 'digits' || role === 'number'),
  );
}

function hasAny(roles: Role[], wanted: Role[]): boolean {
  return roles.some((role) => wanted.includes(role));
}

function hasOnly(roles: Role[], allowed: Role[]): boolean {
  return roles.every((role) => allowed.includes(role));
}
