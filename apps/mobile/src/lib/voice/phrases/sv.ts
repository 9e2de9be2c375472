import type { PhraseTable } from '../phrase-table';

export const sv: PhraseTable = {
  examples: {
    logWater: 'Lägg till ett glas vatten',
    markSupplementsTaken: 'Jag har tagit mina kosttillskott',
    startWorkout: 'Starta träningen',
    daySummary: 'Hur går min dag?',
  },
  words: {
    refusal: `
      inte ej ingen inget inga aldrig utan imorgon i-morgon igår i-går senare
      ska måste utom förutom med-mig tog-(med|av) tagit-med (om|per)-dag(|en)
      varje-dag (dra|ta)-av (d|c|b|a|e)-vitaminer väd(er|ret) klockan
      du-(drack|tog|har-druckit|har-tagit)`,
    question: `
      hur vad var när vilk(en|et|a) om visa berätta ge se veta har-du
      hur-(mycket|många)`,
    opener: 'har-jag är (drack|tog)-jag',
    greeting: 'hej hallå okej så ja öh god-morgon',
    request: `
      tack snälla (kan|skulle|vill)-du (kan|ska)-vi är-du-snäll var-snäll-och
      vänligen`,
    water: `
      vatten vattnet (kran|mineral|bubbel|is)vatten vattenintag(|et)
      vattenlogg(|en) ett-vatten-till`,
    waterDetail: `
      lite mer extra ytterligare ungefär cirka ca typ runt stor(|t|a)
      lite(t|n) små hel(|t|a) full(|t) kallt varmt ljummet kolsyrat vanligt
      med-citron rejält nästan omkring drygt rent ännu exakt iskallt filtrerat
      friskt bubbligt`,
    supplements: `
      (|kost)tillskott(|en|et) vitaminer(|na) tabletter(|na) piller pillren
      kapslar(|na) (morgon|kvälls)(vitaminer|tillskott)(|na|en)
      vitamintabletter(|na)`,
    workout: `
      träning(|en) träna (|tränings)pass(|et) workout(|en) övningar(|na)
      träningstimer(|n) träningsprogram(|met) sätt-på-träningstimern tränar-vi
      tränar träningsklockan morgonpass(|et) motion(|era) övning(|en)
      träningsrutin(|en) träningssession(|en) gympa(|n) motionspass(|et)
      (styrke|konditions|yoga)(träning|träningen|pass|passet) yoga(|n) pilates
      stretching(|en)`,
    summary: `
      (|dags)(sammanfattning|översikt|rapport|status)(|en) sammanfatta
      summer(a|ing) framsteg överblick statistik lägesrapport ligger-jag
      uppdatering resultat sammanställning genomgång`,
    progress: `
      går gått gick ser ut kvar mål(|et) vattenmål(|et) tillräckligt läget
      nått klarar`,
    today: 'idag dag dagen dagens dagliga hittills',
    add: 'lägg(|a) addera plus släng-in räkna',
    record: `
      logga registrera notera anteckna skriv(|a) markera bocka checka kryssa
      pricka spara för-in bokför fyll-i bekräfta stryk-av registrerat`,
    drank: `
      drack druckit drack-jag tog tagit tog-jag svalt svepte (fått|fick)-i-mig
      hällde-i-mig klunkade dricker-(|just-)nu`,
    took: `
      tagna tagen taget intagna klar(a|t) avklarade ätit åt-mina klar-med
      avbockade fixade svalde`,
    finished: 'tömde tömt',
    start: `
      start starta(|r) börja(|r) påbörja kör(|a) igång öppna dags redo låt-oss
      sätt(|a|er)-igång sätt-på-träningstimern tränar-vi aktivera kickar-igång
      inled börjar-vi startar-vi kör-vi slå-på`,
    now: 'nu',
    preposition: 'efter före innan under vid',
    circumstance: 'ikväll i-kväll på-(jobbet|gymmet|kontoret) hemma i-bilen',
    with: 'med',
    link: 'min mitt mina den det de av på till',
    filler: `
      jag vi mig har precis just nyss redan också även alla allt som att i in
      upp ner för åt vill vilja kunna gärna morse imorse kväll morgonens
      kvällens eftermiddag förmiddag frukost(|en) lunch(|en) middag(|en) maten
      nästa timer(|n) logg(|en) appen dra då du ju väl förresten äntligen
      alldeles nyligen tidigare dagbok(|en) ny(|tt|a) planerade vanliga
      samtliga morgon(|en) kvällen tidtagning(|en) för-en-stund-sedan ned oss
      skulle-(|gärna-)vilja igen alltså faktiskt ordentligt som-vanligt
      mellanmål(|et) räknaren programmet rutin(|en) dos(|en) intag(|et)
      hjälp(|a) vår(|t) förmiddagen eftermiddagen stoppuret`,
    article: 'en ett',
    and: 'och',
    each: 'vardera var-och-en à',
    point: 'komma',
  },
  numbers: {
    0: 'noll',
    0.25: 'kvart(|s) fjärdedel(|s|ar)',
    0.5: 'halv(|t|a) hälften',
    1.5: 'halvannan',
    2: 'två par',
    3: 'tre',
    4: 'fyra',
    5: 'fem',
    6: 'sex',
    7: 'sju',
    8: 'åtta',
    9: 'nio',
    10: 'tio',
    11: 'elva',
    12: 'tolv',
    13: 'tretton',
    14: 'fjorton',
    15: 'femton',
    16: 'sexton',
    17: 'sjutton',
    18: 'arton',
    19: 'nitton',
    20: 'tjugo',
    30: 'trettio',
    40: 'fyrtio',
    50: 'femtio',
    60: 'sextio',
    70: 'sjuttio',
    80: 'åttio',
    90: 'nittio',
    100: 'hundra',
    1000: 'tusen ettusen',
  },
  units: {
    1: 'milliliter(|s)',
    10: 'centiliter(|s)',
    29.57: 'uns ounce',
    100: 'deciliter(|s)',
    1000: 'liter(|s)',
  },
  containers: {
    250: `
      glas(|et) kopp(|ar) mugg(|ar) ett-vatten-till
      (första|andra|tredje|fjärde|femte|sjätte)-glas(|et)`,
    500: 'flask(a|an|or) (första|andra|tredje)-flaska(|n)',
  },
};
