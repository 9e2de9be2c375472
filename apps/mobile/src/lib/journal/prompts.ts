import { localize, type Language, type Localized } from '@lovage/content';
import { gratitudePrompts, reflectionPrompts } from '@lovage/content/wellness';
import { momentOf, type Day } from '../time/days';

/** Each day of the month has its own pair, so an old answer stays under its question. */
export function promptsOn(
  day: Day,
  language: Language,
): { gratitude: string; reflection: string } {
  const position = momentOf(day).getDate() - 1;

  function pick(prompts: Localized<string>[]): string {
    const prompt = prompts[position];
    if (!prompt) throw new Error(`There is no journal prompt for ${day}.`);
    return localize(prompt, language);
  }

  return {
    gratitude: pick(gratitudePrompts),
    reflection: pick(reflectionPrompts),
  };
}
