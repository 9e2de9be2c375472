import { describe, expect, it } from 'vitest';
import { matchIntent, maxCommandLength } from './match-intent';

describe('a water command', () => {
  it.each([
    ['add a glass of water', 250],
    ['I had some water', 250],
    ['two glasses of water', 500],
    ['half a litre of water', 500],
    ['five hundred millilitres of water', 500],
    ['log 16 ounces of water', 473],
    ['I had my third glass of water', 250],
  ])('reads "%s" as %i ml', (text, ml) => {
    expect(matchIntent(text, 'en')).toEqual({ kind: 'logWater', ml });
  });

  it('returns an amount beyond the range as heard', () => {
    expect(matchIntent('log five litres of water', 'en')).toEqual({
      kind: 'logWater',
      ml: 5000,
    });
  });

  it.each([
    ['could you add a glass of water?', 'en'],
    ['czy możesz dodać szklankę wody?', 'pl'],
    ['bir bardak su ekler misin?', 'tr'],
    ['水を一杯追加してもらえますか？', 'ja'],
  ] as const)('takes "%s" for a request, not a question', (text, language) => {
    expect(matchIntent(text, language)).toEqual({ kind: 'logWater', ml: 250 });
  });

  it.each([
    ['wypilem pol litra wody', 'pl'],
    ['toi vua uong nua lit nuoc', 'vi'],
    ['İKİ BARDAK SU İÇTİM', 'tr'],
    ['ΗΠΙΑ ΜΙΣΟ ΛΙΤΡΟ ΝΕΡΟ', 'el'],
  ] as const)(
    'reads "%s" without its accents or in capitals',
    (text, language) => {
      expect(matchIntent(text, language)).toEqual({
        kind: 'logWater',
        ml: 500,
      });
    },
  );

  it.each([
    ['I drank a glass of water after my hike', 'en'],
    ['futás után ittam egy pohár vizet', 'hu'],
    ['ジョギングの後に水を1杯飲みました', 'ja'],
  ] as const)(
    'accepts the unlisted noun that tells the time in "%s"',
    (text, language) => {
      expect(matchIntent(text, language)).toEqual({
        kind: 'logWater',
        ml: 250,
      });
    },
  );
});

describe('the other commands', () => {
  it.each([
    ['I took my supplements', 'markSupplementsTaken'],
    ['I had my vitamins with a glass of water', 'markSupplementsTaken'],
    ['I took my supplements after dinner', 'markSupplementsTaken'],
    ["let's work out", 'startWorkout'],
    ['I want to exercise now', 'startWorkout'],
    ['how much water have I had', 'daySummary'],
    ['did I take my supplements', 'daySummary'],
  ])('reads "%s" as %s', (text, kind) => {
    expect(matchIntent(text, 'en')).toEqual({ kind });
  });

  it.each([
    ['habe ich meine Vitamine genommen', 'de'],
    ['ho preso gli integratori?', 'it'],
    ['πήρα τα συμπληρώματα;', 'el'],
    ['サプリを飲みましたか', 'ja'],
    ['กินอาหารเสริมหรือยัง', 'th'],
  ] as const)(
    'answers the question "%s" with the summary',
    (text, language) => {
      expect(matchIntent(text, language)).toEqual({ kind: 'daySummary' });
    },
  );

  it('takes inverted word order for a statement in mid-sentence', () => {
    expect(matchIntent('heute habe ich meine Vitamine genommen', 'de')).toEqual(
      { kind: 'markSupplementsTaken' },
    );
  });
});

describe('a sentence that is no command', () => {
  it.each([
    ['a denial', "I didn't take my supplements", 'en'],
    ['a denial inside a word', '水を飲んでいない', 'ja'],
    ['a plan', "I'll drink a glass of water", 'en'],
    ['a later workout', 'start my workout tonight', 'en'],
    ['a later dose', 'Log my supplements after dinner', 'en'],
    ['a later drink', 'log a glass of water before bed', 'en'],
    ['no water at all', 'I had zero glasses of water', 'en'],
    ['an order to drink', 'uống một ly nước nhé', 'vi'],
    ['a stock check', 'count my pills', 'en'],
    ['a length of time', "j'ai une heure de sport", 'fr'],
    ['a wish', 'quiero un vaso de agua', 'es'],
    ['a habit', 'two liters of water a day', 'en'],
    ['a reminder', 'remind me to drink water', 'en'],
    ['a removal', "enlève un verre d'eau", 'fr'],
    ['a goal', 'set my water goal to 2 liters', 'en'],
    ['another drink', 'I drank coconut water', 'en'],
    ['another drink in a compound', 'ein Glas Kokoswasser', 'de'],
    ['another drink without spaces', 'ดื่มน้ำมะพร้าว', 'th'],
    ['an unnamed drink', "j'ai bu un verre", 'fr'],
    ['another person', 'Anna drank a glass of water', 'en'],
    ['an unnamed person', 'vypila sklenici vody', 'cs'],
    ['a shopping list', 'schreib Wasser auf die Liste', 'de'],
    ['gardening', 'water the plants', 'en'],
    ['cooking', 'add 500 ml of water to the soup', 'en'],
    ['filling a bottle', "mets de l'eau dans la bouteille", 'fr'],
    ['owning water', 'I have two bottles of water', 'en'],
    ['a mere bottle', 'my water bottle', 'en'],
    ['running out', 'ho finito gli integratori', 'it'],
    ['a new supplement', 'add supplement', 'en'],
    ['one supplement', 'I took my vitamin D', 'en'],
    ['some supplements', 'I took some of my supplements', 'en'],
    ['an exception', 'I took all my supplements except zinc', 'en'],
    ['another timer', 'set a timer for ten minutes', 'en'],
    ['stopping', 'stop the workout', 'en'],
    ['a finished workout', 'I finished my workout', 'en'],
    ['silence', ' ', 'en'],
  ] as const)('ignores %s: "%s"', (_, text, language) => {
    expect(matchIntent(text, language)).toBeNull();
  });
});

describe('the length limit', () => {
  it('accepts a command that just fits', () => {
    expect(matchIntent('add water'.padEnd(maxCommandLength), 'en')).toEqual({
      kind: 'logWater',
      ml: 250,
    });
  });

  it('refuses one character more', () => {
    expect(
      matchIntent('add water'.padEnd(maxCommandLength + 1), 'en'),
    ).toBeNull();
  });
});
