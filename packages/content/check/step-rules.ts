import type { RecipeFileStep } from '../src/file-formats';
import { healthClaims } from './health-claims';
import { wholeWords } from './whole-words';

const temperaturePair = /(\d+) °C \/ (\d+) °F/g;
const temperature = /\d+ ?(?:° ?[CF]?|degrees)/g;
const size = /[\d.]+ [cm]m \/ [\d⅛¼⅓½¾]+ in\b/g;
const time =
  /(?:(\d+) hours? (?:and )?)?(?:(\d+)(?:–| to ))?(\d+½?) (?:more )?(second|minute|hour|day|week)s?/g;

const digits = /[\d⅛¼⅓½⅔¾]+(?: \p{L}+)?/u;
const amountWords = wholeWords([
  '(two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|dozen)(?! (forks|spoons|sheets of|times))',
  '(half|a third|a quarter) (of )?the',
  '(teaspoons?|tablespoons?|cups?|pinch) of',
]);

const minutesIn: Record<string, number> = {
  second: 1 / 60,
  minute: 1,
  hour: 60,
};

export function checkStep(step: RecipeFileStep): string[] {
  return [
    ...amountsInText(step.text),
    ...loneTemperatures(step.text),
    ...disagreeingTemperatures(step.text),
    ...unnamedTimer(step),
    ...healthClaims(step.text, 'en'),
  ];
}

/** Amounts scale and text doesn't, so text may count only heat, time and size. */
function amountsInText(text: string): string[] {
  const rest = text
    .replace(temperature, '')
    .replace(size, '')
    .replace(time, '');
  const amount = digits.exec(rest) ?? amountWords.exec(rest);
  return amount ? [`amount or count in the text: "${amount[0]}"`] : [];
}

function loneTemperatures(text: string): string[] {
  const lone = text.replace(temperaturePair, '').match(temperature) ?? [];
  return lone.map(
    (each) => `"${each}" is not in both scales, as in "190 °C / 375 °F"`,
  );
}

function disagreeingTemperatures(text: string): string[] {
  return [...text.matchAll(temperaturePair)]
    .filter(
      ([, celsius, fahrenheit]) =>
        !scalesAgree(Number(celsius), Number(fahrenheit)),
    )
    .map(([pair]) => `the scales disagree in "${pair}"`);
}

function scalesAgree(celsius: number, fahrenheit: number): boolean {
  // Oven dials move in steps of 25 °F, but a thermometer's reading must be exact.
  const tolerance = celsius > 100 ? 13 : 2;
  return Math.abs(celsius * 1.8 + 32 - fahrenheit) <= tolerance;
}

function unnamedTimer({ text, timerMinutes }: RecipeFileStep): string[] {
  if (timerMinutes === undefined) return [];
  const isNamed = minutesNamedIn(text).some(
    (minutes) => Math.abs(minutes - timerMinutes) < 0.01,
  );
  return isNamed
    ? []
    : [`the timer's ${timerMinutes} minutes are not in the text`];
}

/** A range names both of its ends. */
function minutesNamedIn(text: string): number[] {
  return [...text.matchAll(time)].flatMap(
    ([, hours = '0', from, to = '', unit = '']) =>
      [from ?? to, to].map(
        (count) =>
          Number(hours) * 60 +
          Number(count.replace('½', '.5')) * (minutesIn[unit] ?? 0),
      ),
  );
}
