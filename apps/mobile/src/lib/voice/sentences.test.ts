import { describe, expect, it } from 'vitest';
import { matchIntent } from './match-intent';
import cs from './sentences/cs.json';
import de from './sentences/de.json';
import el from './sentences/el.json';
import en from './sentences/en.json';
import es from './sentences/es.json';
import fr from './sentences/fr.json';
import hu from './sentences/hu.json';
import italian from './sentences/it.json';
import ja from './sentences/ja.json';
import nl from './sentences/nl.json';
import pl from './sentences/pl.json';
import pt from './sentences/pt.json';
import ro from './sentences/ro.json';
import sv from './sentences/sv.json';
import th from './sentences/th.json';
import tr from './sentences/tr.json';
import uk from './sentences/uk.json';
import vi from './sentences/vi.json';
import { voiceLanguages, type VoiceLanguage } from './voice-languages';

// Model-written and model-labelled. The phrase tables have been fitted to these
// sentences, so they catch regressions and don't measure unseen speech.
const sentences = {
  en,
  es,
  pt,
  de,
  fr,
  it: italian,
  ja,
  pl,
  nl,
  sv,
  tr,
  th,
  vi,
  cs,
  el,
  hu,
  ro,
  uk,
};

/** A water command is told by its milliliters, and any other by its kind. */
function outcomeOf(text: string, language: VoiceLanguage) {
  const intent = matchIntent(text, language);
  if (intent === null) return 'nothing';
  return intent.kind === 'logWater' ? intent.ml : intent.kind;
}

function labelled(texts: string[], meant: string) {
  return texts.map((text) => ({ text, meant }));
}

function commandsIn(language: VoiceLanguage) {
  const { logWater, markSupplementsTaken, startWorkout, daySummary } =
    sentences[language];
  return [
    ...Object.entries<number>(logWater).map(([text, meant]) => ({
      text,
      meant,
    })),
    ...labelled(markSupplementsTaken, 'markSupplementsTaken'),
    ...labelled(startWorkout, 'startWorkout'),
    ...labelled(daySummary, 'daySummary'),
  ];
}

describe.each(voiceLanguages)('everyday sentences in %s', (language) => {
  const commands = commandsIn(language);
  const others = labelled(sentences[language].notCommands, 'nothing');

  it('understands at least 95% of the commands', () => {
    const missed = commands.filter(
      ({ text, meant }) => outcomeOf(text, language) !== meant,
    );

    expect(
      missed.length / commands.length,
      JSON.stringify(missed),
    ).toBeLessThanOrEqual(0.05);
  });

  it('makes no wrong write', () => {
    const wrongWrites = [...commands, ...others].filter(
      ({ text, meant }) =>
        ![meant, 'daySummary', 'nothing'].includes(outcomeOf(text, language)),
    );

    expect(wrongWrites).toEqual([]);
  });
});
