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
      ausnahme bis-auf (ein|paar)-gläser hätte (am|pro|jeden)-tag nimm wetter
      wie-spät hatte-gern(|e) (training|workout|timer)-ab leg(|e)-ein
      mit-genommen`,
    question: `
      wie wieviel was wo wann warum welche* ob zeig(|e|en) anzeigen sag(|e|en)
      gib geben lies wissen hast-du wie-viel(|e) wieviele`,
    opener: 'hab(|e)-ich ist sind wurde(|n) bin-ich war',
    greeting: 'hallo hi also so ja äh ähm na gut danke guten-morgen',
    request: `
      bitte (kannst|könntest|würdest|magst)-du
      (können|könnten|würden)-(sie|wir) wärst-du-so-(nett|lieb)
      sei-so-(nett|lieb|gut)`,
    water: `
      wasser(|s) (mineral|leitungs|trink|sprudel)wasser sprudel
      wasser(aufnahme|zufuhr|konsum|tracker|protokoll|eintrag|zähler)
      noch-ein-wasser wässerchen`,
    waterDetail: `
      etwas bisschen weitere* mehr etwa ungefähr circa ca rund groß* klein*
      ganze* volle* kalte* warme* lauwarme* stille* frische*
      (mit|ohne)-kohlensäure schluck mit-zitrone normale* heiße* gute*
      knapp(|e|en) extra zusätzlich* so-etwa einmal genau gefiltert* kühle*
      eiskalte* riesige* ordentliche* um-die reine* klare*`,
    supplements: `
      supplement(|s|e|en) supps nahrungsergänzung(|en|smittel|smitteln)
      nahrungsergaenzung(|en|smittel) ergänzung(en|smittel) vitamine(|n)
      (|vitamin)tabletten kapseln pillen präparate
      (supplements|supplemente|vitamine|tabletten|nahrungsergänzungsmittel)-ein
      (morgen|tages)(vitamine|supplements|dosis) supplement(|en)einnahme
      vitaminpräparate vitaminpillen abend(vitamine|supplements)`,
    workout: `
      training(|s) workout(|s) work-out trainieren sport übung(|en) uebungen
      einheit
      (trainings|sport|workout|fitness)(einheit|timer|programm|uhr|session)
      trainingsstart trainiere fitness trainingsplan morgen(training|workout)
      (trainings|workout)timer-an mach(|e)-den-(workout|trainings)-timer-an
      (übungs|uebungs)(programm|einheit|timer)
      (trainings|sport)(stoppuhr|routine|zeit|stunde) session gymnastik turnen
      (kraft|ausdauer|cardio)training cardio yoga pilates dehnen dehnübungen
      (training|workout|sportprogramm)-an`,
    summary: `
      (|tages)(zusammenfassung|übersicht|uebersicht|überblick|bilanz|bericht|fortschritt|status|statistik|stand|rückblick)
      zusammen zusammenfassen fortschritte zwischenstand wasserstand
      tagesupdate update auswertung resümee fazit lage tagesergebnis
      wasserbilanz`,
    progress: `
      läuft läufts lief steh(e|t|ts) sieht aus liege fehlt fehlen ziel
      (tages|wasser)ziel genug geschafft schlage offen gelaufen erreicht weit
      übrig schaut mache-ich-mich`,
    today: 'heute heutige* tag tages tägliche* bisher bislang',
    add: `
      füg(|e|en) fueg(|e) hinzu hinzufügen hinzufuegen dazu addier(|e|en) plus
      ergänz(e|en) drauf zähl(|e|en)`,
    record: `
      trag(|e|en) eintragen speichern log aufschreiben abhaken abgehakt
      trag(|e)-(|bitte-|mal-)ein ein-dass halt(|e)-fest festhalten
      track(|e|en) eingetragen setz(|e)-(|einen-|den-)haken dokumentier(|e|en)
      einzutragen abzuhaken hinzuzufügen check(|e)-ab abstreichen vermerkt
      notiert (notier|protokollier|speicher|markier|registrier|erfass)(|e|en)
      (vermerk|logg|buch|verbuch|schreib|hak|bestätig)(|e|en)`,
    drank: `
      getrunken trank (ich-trinke|trinke)-gerade zu-mir-genommen hatte gehabt
      geext runtergekippt gegönnt weggetrunken runtergespült gekippt
      leer-getrunken`,
    took: `
      genommen eingenommen geschluckt erledigt nahm
      (genommen|eingenommen|erledigt)-ein intus`,
    finished: 'ausgetrunken geleert',
    start: `
      start(|e|en|et) beginn(|e|en) anfangen fang(|e|en) los loslegen lass-uns
      öffne(|n) zeit bereit trainingsstart aktiviere auf-geht(s|'s) leg(|e|en)
      schalt(|e)-(den|das) losgehen ab-(zum|ins) auf-zum anmachen einschalten
      (trainings|workout)timer-an timer-an
      mach(|e)-den-(workout|trainings)-timer-an trainingszeit fangen-wir
      geht's-los gehts-los aktivier(|en) ruf(|e) anwerfen wirf
      (training|workout|sportprogramm)-an`,
    now: 'jetzt nun sofort',
    preposition: 'nach vor während beim bei',
    circumstance: `
      heute-(abend|nachmittag) im-(büro|auto|fitnessstudio|studio)
      (auf|in)-der-arbeit zu-hause zuhause unterwegs zwischendurch`,
    with: 'mit',
    link: `
      der die das den dem des mein(|e|en|em|er|es) von vom noch nochmal
      zu-meinem meine-ganzen noch-mal nochmals`,
    filler: `
      ich wir mir mich uns hab habe haben bin es s gerade grad eben soeben
      vorhin schon bereits auch mal doch kurz schnell einfach wieder alle(|s)
      sämtliche als dass für zu zum zur in im ins am an auf ab möchte will
      würde gern(|e) geht gehts (heute|am|den)-morgen morgens früh mittag(|s)
      vormittag nachmittag abend(|s) frühstück mittagessen abendessen essen
      nächste* timer stoppuhr protokoll tagebuch app mach(|e|en) einnahme du
      übrigens endlich brav komplett neue* geplante* fällige* übliche* tracker
      plan programm vorher zuvor dann wohl ruhig gleich-mal hier bei-den
      eigentlich möglich kann fürs setz(|e|en) insgesamt eh sowieso erst
      kürzlich zwar wirklich ordnungsgemäß pünktlich wie-immer wie-geplant
      morgendliche* nachmittags vormittags eintrag verlauf zähler dosis ration
      hilf worden allen bei-mir`,
    article: 'ein eine einen einem einer n ne nen',
    and: 'und einhalb',
    each: 'je jeweils à zu-je mit-je',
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
    250: `
      glas gläser(|n) glaeser gläschen tasse(|n) becher trinkglas
      noch-ein-wasser wässerchen
      (erste|zweite|dritte|vierte|fünfte|sechste)(|s)-glas`,
    500: `
      flasche(|n) fläschchen trinkflasche(|n) (erste|zweite|dritte)-flasche`,
  },
};
