import type { PhraseTable } from '../phrase-table';

export const de: PhraseTable = {
  examples: {
    logWater: 'Trag ein Glas Wasser ein',
    markSupplementsTaken: 'Ich habe meine Vitamine genommen',
    startWorkout: 'Starte das Training',
    daySummary: 'Wie läuft mein Tag?',
  },
  words: {
    refusal: `
      nicht nichts kein* nie ohne morgen gestern später werde soll* muss außer
      ausnahme bis-auf mit-genommen (ein|paar)-gläser wasser-auf-den hätte`,
    question: `
      wie wieviel was wo wann warum welche* ob zeig(|e|en) anzeigen sag(|e|en)
      gib geben lies wissen hast-du`,
    opener: 'hab(|e)-ich ist sind wurde(|n) bin-ich war',
    greeting: 'hallo hi also so ja äh ähm na gut danke guten-morgen',
    request: `
      bitte (kannst|könntest|würdest|magst)-du
      (können|könnten|würden)-(sie|wir)`,
    water: `
      wasser(|s) (mineral|leitungs|trink|sprudel)wasser sprudel
      wasser(aufnahme|zufuhr|konsum|tracker|protokoll|eintrag|zähler)`,
    waterDetail: `
      etwas bisschen weitere* mehr etwa ungefähr circa ca rund groß* klein*
      ganze* volle* kalte* warme* lauwarme* stille* frische* je jeweils à
      zu-je mit-je (mit|ohne)-kohlensäure`,
    supplements: `
      supplement(|s|e|en) supps nahrungsergänzung(|en|smittel|smitteln)
      nahrungsergaenzung(|en|smittel) ergänzung(en|smittel) vitamine(|n)
      (|vitamin)tabletten kapseln pillen präparate`,
    workout: `
      training(|s) workout(|s) work-out trainieren sport übung(|en) uebungen
      einheit
      (trainings|sport|workout|fitness)(einheit|timer|programm|uhr|session)
      trainingsstart`,
    summary: `
      (|tages)(zusammenfassung|übersicht|uebersicht|überblick|bilanz|bericht|fortschritt|status|statistik|stand|rückblick)
      zusammen zusammenfassen fortschritte zwischenstand wasserstand`,
    progress: `
      läuft läufts lief steh(e|t|ts) sieht aus liege fehlt fehlen ziel
      (tages|wasser)ziel genug bisher geschafft schlage offen`,
    today: 'heute heutige* tag tages tägliche*',
    add: `
      füg(|e|en) fueg(|e) hinzu hinzufügen hinzufuegen dazu addier(|e|en) plus
      pack`,
    record: `
      trag(|e|en) eintragen
      (notier|protokollier|speicher|markier|registrier|erfass|vermerk|logg|buch|verbuch|schreib|hak|zähl|bestätig)(|e|en)
      speichern log aufschreiben abhaken abgehakt`,
    drank: `
      getrunken trank (ich-trinke|trinke)-gerade zu-mir-genommen hatte gehabt`,
    took: 'genommen eingenommen geschluckt erledigt nahm',
    finished: 'ausgetrunken geleert',
    start: `
      start(|e|en|et) beginn(|e|en) anfangen fang(|e|en) los loslegen lass-uns
      öffne(|n) zeit bereit trainingsstart aktiviere auf-geht(s|'s)`,
    setting: 'nach vor während beim bei mit',
    link: 'der die das den dem des mein(|e|en|em|er|es) von vom',
    filler: `
      ich wir mir mich uns hab habe haben bin es s gerade grad eben soeben
      vorhin jetzt nun schon bereits noch nochmal auch mal doch kurz schnell
      einfach wieder alle(|s) sämtliche als dass für zu zum zur in im ins am
      an auf ab möchte will würde gern(|e) geht gehts (heute|am|den)-morgen
      morgens früh mittag(|s) vormittag nachmittag abend(|s) frühstück
      mittagessen abendessen essen nächste* timer stoppuhr protokoll tagebuch
      app mach(|e|en) einnahme`,
    article: 'ein eine einen einem einer n ne nen',
    and: 'und einhalb',
    point: 'komma',
  },
  numbers: {
    0: 'null',
    0.25: 'viertel',
    0.5: 'halb(|e|en|es|er|em) einhalb hälfte',
    1: 'eins',
    1.5: 'anderthalb',
    2: 'zwei zwo',
    3: 'drei',
    4: 'vier',
    5: 'fünf fuenf',
    6: 'sechs',
    7: 'sieben',
    8: 'acht',
    9: 'neun',
    10: 'zehn',
    11: 'elf',
    12: 'zwölf zwoelf',
    13: 'dreizehn',
    14: 'vierzehn',
    15: 'fünfzehn',
    16: 'sechzehn',
    17: 'siebzehn',
    18: 'achtzehn',
    19: 'neunzehn',
    20: 'zwanzig',
    30: 'dreißig',
    40: 'vierzig',
    50: 'fünfzig fuenfzig',
    60: 'sechzig',
    70: 'siebzig',
    80: 'achtzig',
    90: 'neunzig',
    100: 'hundert',
    1000: 'tausend',
  },
  units: {
    1: 'milliliter(|n)',
    10: '(z|c)entiliter',
    29.57: 'unze(|n)',
    100: 'deziliter dezi',
    1000: 'liter(|n)',
  },
  containers: {
    250: 'glas gläser(|n) glaeser gläschen tasse(|n) becher',
    500: 'flasche(|n) fläschchen',
  },
};
