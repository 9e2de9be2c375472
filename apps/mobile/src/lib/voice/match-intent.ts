import type { Intent } from './intent';
import { phraseTables } from './phrase-tables';
import { readAmount } from './read-amount';
import { readWords } from './read-words';
import type { VoiceLanguage } from './voice-languages';
import { amountRoles, numberRoles, type Role } from './word';

/** Longer text is refused unread. */
export const maxCommandLength = 200;

const drinkRoles: Role[] = [...amountRoles, 'each', 'water', 'waterDetail'];
const nounRoles: Role[] = ['unknown', 'filler', 'workout'];
const pastRoles: Role[] = ['drank', 'took', 'finished'];
const timeRoles: Role[] = ['preposition', 'postposition', 'circumstance'];

// A command runs only if every word of the sentence has a role that fits it.
// So "coconut", "tomorrow" or "Anna" stops a write without being listed anywhere.
const courtesyRoles: Role[] = [
  'greeting',
  'request',
  'link',
  'today',
  'now',
  'and',
  'with',
];
const neutralRoles: Role[] = [
  ...courtesyRoles,
  'filler',
  'opener',
  'anyPerson',
  'speaker',
  'urging',
  'pastMarker',
];
const bareWaterRoles: Role[] = [...courtesyRoles, ...drinkRoles];
const intakeRoles: Role[] = [
  ...neutralRoles,
  ...timeRoles,
  'add',
  'record',
  'drank',
];
const waterRoles: Role[] = [...intakeRoles, ...drinkRoles, 'finished'];
const supplementRoles: Role[] = [...intakeRoles, 'supplements', 'took'];
const workoutRoles: Role[] = [...neutralRoles, 'workout', 'start', 'article'];
const dayTopics: Role[] = ['summary', 'progress', 'today'];
const intakeTopics: Role[] = ['water', 'container', 'supplements', 'drank'];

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
  if (asks || isAboutSomeoneElse(roles)) return null;
  if (startsWorkout(roles)) return { kind: 'startWorkout' };
  if (mayBeForLater(roles) || urgesToDrink(roles)) return null;
  if (marksSupplements(roles)) return { kind: 'markSupplementsTaken' };
  const ml = logsWater(roles) ? readAmount(words) : null;
  return ml === null || ml === 0 ? null : { kind: 'logWater', ml };
}

/** The noun of "after my run" or "before the workout" says when, not what. */
function markCircumstances(roles: Role[]): Role[] {
  return roles.map((role, index) => {
    if (!nounRoles.includes(role)) return role;
    const before = roles.slice(0, index).filter(isNotLink).at(-1);
    const after = roles.slice(index + 1).find(isNotLink);
    const tellsTime =
      after === 'postposition' ||
      (before === 'preposition' && after !== 'water');
    return tellsTime ? 'circumstance' : role;
  });
}

function isNotLink(role: Role): boolean {
  return role !== 'link';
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

/** Czech "vypil" is "he drank", and "vypil jsem" is "I drank". */
function isAboutSomeoneElse(roles: Role[]): boolean {
  return roles.includes('anyPerson') && !roles.includes('speaker');
}

/** "Log my supplements after dinner" doesn't say that dinner is over. */
function mayBeForLater(roles: Role[]): boolean {
  return roles.includes('circumstance') && !hasAny(roles, pastRoles);
}

/** Vietnamese "uống nước nhé" is "do drink water", and "vừa uống nước nhé" is "I just did". */
function urgesToDrink(roles: Role[]): boolean {
  return (
    roles.includes('urging') &&
    !hasAny(roles, ['add', 'record', 'took', 'pastMarker'])
  );
}

/** The summary stores nothing, so its cues may excuse an unknown word each. */
function wantsSummary(roles: Role[], asks: boolean): boolean {
  if (!asks && !roles.includes('summary')) return false;
  const dayCues = countSaid(roles, dayTopics);
  const intakeCues = countSaid(roles, intakeTopics);
  const unknowns = roles.filter((role) => role === 'unknown').length;
  // "Water" alone excuses nothing: "how do I boil water" asks something else.
  return dayCues > 0 ? unknowns <= dayCues + intakeCues : unknowns < intakeCues;
}

function marksSupplements(roles: Role[]): boolean {
  return (
    roles.includes('supplements') &&
    hasAny(roles, ['took', 'drank', 'record']) &&
    hasOnly(withoutSideDrink(roles), supplementRoles)
  );
}

/** Leaves the water out of "I took my vitamins with a glass of water". */
function withoutSideDrink(roles: Role[]): Role[] {
  const kept: Role[] = [];
  for (const role of roles) {
    const describesDrink = role === 'link' || drinkRoles.includes(role);
    const isSideDrink = describesDrink && kept.at(-1) === 'with';
    if (!isSideDrink) kept.push(role);
  }
  return kept;
}

function startsWorkout(roles: Role[]): boolean {
  return (
    roles.includes('workout') &&
    hasAny(roles, ['start', 'now']) &&
    hasOnly(roles, workoutRoles)
  );
}

function logsWater(roles: Role[]): boolean {
  if (!hasOnly(roles, waterRoles) || poursIntoContainer(roles)) return false;
  const namesWater = roles.includes('water');
  const isMeasured = hasAny(roles, ['unit', 'container']);
  if (roles.includes('record')) return namesWater || isMeasured;
  // "I had a glass" is as likely to be wine.
  if (roles.includes('drank')) return namesWater || roles.includes('unit');
  if (roles.includes('finished')) return namesWater && isMeasured;
  if (roles.includes('add')) return namesWater || isMeasured;
  return namesWater && isMeasured && isBareAmount(roles);
}

/** "Put water in the bottle" names a container but counts none. */
function poursIntoContainer(roles: Role[]): boolean {
  const water = roles.indexOf('water');
  const container = roles.indexOf('container');
  if (water === -1 || container < water) return false;
  return (
    roles.slice(water, container).includes('filler') &&
    !hasAny(roles.slice(water), numberRoles)
  );
}

/** "Two glasses of water" needs no verb, but "my water bottle" is no command. */
function isBareAmount(roles: Role[]): boolean {
  return (
    hasOnly(roles, bareWaterRoles) &&
    (roles[0] !== 'link' || hasAny(roles, numberRoles))
  );
}

function countSaid(roles: Role[], topics: Role[]): number {
  return topics.filter((topic) => roles.includes(topic)).length;
}

function hasAny(roles: Role[], wanted: Role[]): boolean {
  return roles.some((role) => wanted.includes(role));
}

function hasOnly(roles: Role[], allowed: Role[]): boolean {
  return roles.every((role) => allowed.includes(role));
}
