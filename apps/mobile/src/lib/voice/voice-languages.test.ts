import { describe, expect, it } from 'vitest';
import { matchIntent } from './match-intent';
import { voiceLanguageFacts, voiceLanguages } from './voice-languages';

describe('voice languages', () => {
  it.each(voiceLanguages)(
    'understands each example shown in %s',
    (language) => {
      const { examples } = voiceLanguageFacts(language);

      expect(
        Object.values(examples).map((text) => matchIntent(text, language)),
      ).toEqual([
        { kind: 'logWater', ml: 250 },
        { kind: 'markSupplementsTaken' },
        { kind: 'startWorkout' },
        { kind: 'daySummary' },
      ]);
    },
  );

  it.each([
    ['de', 'Deutsch', 'de-DE'],
    ['uk', 'Українська', 'uk-UA'],
  ] as const)(
    'knows %s as %s, recognized with %s',
    (language, name, locale) => {
      expect(voiceLanguageFacts(language)).toMatchObject({ name, locale });
    },
  );
});
