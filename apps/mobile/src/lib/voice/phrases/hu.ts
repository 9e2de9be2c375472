import type { PhraseTable } from '../phrase-table';

export const hu: PhraseTable = {
  examples: {
    logWater: 'Adj hozzá egy pohár vizet',
    markSupplementsTaken: 'Bevettem a vitaminjaimat',
    startWorkout: 'Indítsd el az edzést',
    daySummary: 'Hogy áll a napom?',
  },
  words: {
    refusal: `
      nem ne sem soha nélkül holnap tegnap később majd kell fogok kivéve az-a
      milyen-nap`,
    question: `
      mennyi(|t|re) hány hogyan milyen mi mit mikor hol vajon e mutas(d|s)
      megmutat* mondd`,
    opener: 'hogy',
    greeting: 'szia hé na nos jó oké igen köszi köszönöm',
    request: `
      kérlek kérem légy-szíves légyszi legyen-szíves tudnád tudnál tudod
      (hozzáad|felír|beír|rögzíte|elindíta|megjelöl|bejelöl)(nál|nád|nél|néd)`,
    water: `
      víz vizet vízet vízből vizem(|et) (ásvány|csap|szóda)(víz|vizet)
      víz(fogyasztás|bevitel|ivás|napló)*`,
    waterDetail: `
      kis kevés újabb körülbelül kb nagyjából úgy nagy teli hideg meleg
      langyos tiszta szénsavas szénsavmentes sima`,
    supplements: `
      (|étrend|táplálék)kiegészítő(k|ket|im|imet|t|met)
      vitamin(ok|okat|jaim|jaimat|omat|jaimmal) tablettá(k|kat|im|imat)
      kapszulá(k|kat|imat) bogyó(kat|imat)`,
    workout: `
      edzés(|t|em|emet|re|hez|nek) edzeni eddzünk edzünk
      torn(a|át|ázni|ázzunk) gyakorlatokat tréning(|et)
      edzés(időzítő|program)*`,
    summary: `
      összefoglal* összegz* összegez* összesít* foglald áttekint* haladás*
      állás* statisztik* jelentés* helyzet státusz* eredmény* állok haladok
      teljesítettem`,
    progress: 'áll alakul megy telik hiányzik hátra cél* eddig eleget elég',
    today: 'ma mai mára nap napi napom(|at|ról) napot',
    add: 'adj adjál add hozzá hozzáad(ás|ása|ni|nál|nád) adni plusz tegyél',
    record: `
      rögzít(s|sd|sél|eni|enél|enéd|ése)
      (írj|írd|írjál|írni|jegyezz|jegyezd|vegyél|vigyél|vedd|vidd)(|-fel)
      (fel|be)ír(ni|nál|nád|ása) naplóz(z|d|ni|ása) jelöl(d|ni|ése)
      (meg|be)jelöl(ni|néd|ése) pipáld kipipál(ni|ása|va) ments mentsd
      könyveld`,
    drank: '(|meg)ittam megiva elfogyasztottam lehúztam legurítottam',
    took: `
      bevettem vettem-be beszedtem lenyeltem bevéve beszedve
      bevett(|nek|ként|re) beszedettnek megvolt(|ak) megvannak kész`,
    finished: 'kiittam',
    start: `
      (|el)indít(s|sd|suk|om|ani|anád|anál|ás|ása) indul(|jon|hat)
      (|el|meg)kezd(d|j|jük|jünk|em|eni|és|ése|ődjön|ődhet|hetjük) start nyisd
      ideje készen(|-állok) eddzünk gyerünk menjünk`,
    setting: '',
    link: 'a az',
    filler: `
      én nekem már most épp(|en) imént előbb még is összes minden mind(|et)
      mindegyik be el meg ki van vannak volt szeretné(k|m) akarom
      reggel(|i|ihez|ire) délelőtt délben délután este esti ebéd(|hez|re)
      vacsor(a|ához) után előtt közben edzés-(után|előtt|közben)
      napló(ba|mba|hoz|mhoz) időzítő* stopper* következő étrend táplálék kérek
      bevételét`,
    article: 'egy',
    and: 'és',
    point: 'egész',
  },
  numbers: {
    0: 'nulla',
    0.25: 'negyed',
    0.5: 'fél',
    1.5: 'másfél',
    2: 'két kettő',
    3: 'három',
    4: 'négy',
    5: 'öt',
    6: 'hat',
    7: 'hét',
    8: 'nyolc',
    9: 'kilenc',
    10: 'tíz tizen',
    20: 'húsz huszon',
    30: 'harminc',
    40: 'negyven',
    50: 'ötven',
    60: 'hatvan',
    70: 'hetven',
    80: 'nyolcvan',
    90: 'kilencven',
    100: 'száz',
    1000: 'ezer',
  },
  units: {
    1: 'milliliter* ml-(t|es)',
    10: 'centiliter*',
    29.57: 'unci(a|át)',
    100: 'deci(|t|s) deciliter*',
    1000: 'liter(|t|es|nyi)',
  },
  containers: {
    250: `
      (|egész-)pohár poharat pohár(ral|nyi) bögr(e|ét|ével) csész(e|ét|ével)`,
    500: `
      (|egész-)(üveg|palack) üveg(et|gel|nyi) palack(ot|kal|nyi)
      kulacs(|ot|nyi)`,
  },
};
