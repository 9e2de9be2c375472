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
      milyen-nap naponta minden-nap időjárás* az-idő hány-óra fel`,
    question: `
      mennyi(|t|re) hány hogyan milyen mi mit mikor hol vajon e mutas(d|s)
      megmutat* mondd tudni`,
    opener: 'hogy',
    greeting: 'szia hé na nos jó oké igen köszi köszönöm',
    request: `
      kérlek kérem légy-szíves légyszi legyen-szíves tudnád tudnál tudod
      (hozzáad|felír|beír|rögzíte|elindíta|megjelöl|bejelöl)(nál|nád|nél|néd)
      ki-tudn(ád|ál)`,
    water: `
      víz vizet vízet vízből vizem(|et) (ásvány|csap|szóda)(víz|vizet)
      víz(fogyasztás|bevitel|ivás|napló)* még-egy-(víz|vizet)`,
    waterDetail: `
      kis kevés újabb körülbelül kb nagyjából úgy nagy teli hideg meleg
      langyos tiszta szénsavas szénsavmentes sima citromos extra cirka mentes
      buborékos pontosan forró friss szűrt jéghideg kicsi jókora további kábé`,
    supplements: `
      (|étrend|táplálék)kiegészítő(k|ket|im|imet|t|met)
      vitamin(ok|okat|jaim|jaimat|omat|jaimmal) tablettá(k|kat|im|imat)
      kapszulá(k|kat|imat) bogyó(kat|imat)
      (összes|minden)-(|mai-)(vitamint|tablettát|tablettámat|kapszulát|vitamin)
      (összes|minden)-(|étrend-|étrend|táplálék)kiegészítő`,
    workout: `
      edzés(|t|em|emet|re|hez|nek) edzeni eddzünk edzünk
      torn(a|át|ázni|ázzunk) gyakorlatokat tréning(|et)
      edzés(időzítő|program)* súlyzóz(ás|ást|ni) kardió(|t) jóg(a|át|ázni)
      pilates(|t) nyújtás(|t)`,
    summary: `
      összefoglal* összegz* összegez* összesít* foglald áttekint* haladás*
      állás* statisztik* jelentés* helyzet státusz* eredmény* állok haladok
      teljesítettem mérleg* beszámoló* értékel* kimutatás*`,
    progress: `
      áll alakul megy telik hiányzik hátra cél* eleget elég sikerült telt ment
      tartok néz-ki`,
    today: 'ma mai mára nap napi napom(|at|ról) napot eddig',
    add: `
      hozzá hozzáad(ás|ása|ni|nál|nád) adni plusz tegyél adj(|ál)-még
      napló(hoz|mhoz) dobj-hozzá számolj`,
    record: `
      rögzít(s|sd|sél|eni|enél|enéd|ése) (fel|be)ír(ni|nál|nád|ása)
      naplóz(z|d|ni|ása) jelöl(d|ni|ése) (meg|be)jelöl(ni|néd|ése) pipáld
      kipipál(ni|ása|va) ments mentsd könyveld
      (írj|írd|írjál|írni|jegyezz|jegyezd|jegyezni)(|-fel)
      (vegyél|vigyél|vedd|vidd)-fel fel-tudn(ád|ál) feljegyez(ni|néd) pipálni
      könyvelj regisztrál(j|d) vezesd vezess jegyezd-be rögzítse írja jelölje
      (pipáld|pipálj)-ki`,
    drank: '(|meg)ittam megiva elfogyasztottam lehúztam legurítottam',
    took: `
      bevettem vettem-be beszedtem lenyeltem bevéve beszedve
      bevett(|nek|ként|re) beszedettnek megvolt(|ak) megvannak kész megettem
      késznek elvégezve véve pipa nyeltem-le szedtem-be`,
    finished: 'kiittam ittam-ki',
    start: `
      (|el)indít(s|sd|suk|om|ani|anád|anál|ás|ása) indul(|jon|hat)
      (|el|meg)kezd(d|j|jük|jünk|em|eni|és|ése|ődjön|ődhet|hetjük) start nyisd
      ideje készen(|-állok) eddzünk gyerünk menjünk mehet jöhet kapcsold
      vágjunk-bele lássunk-neki indulhatunk kezdhetünk rajta idő megyek
      megyünk irány indítsa nyisd-meg nyomjuk aktiváld kezdenék kezdeném
      indítanám (|el)kezd(ek|ünk) nekiáll(ok|unk) indulok indítjuk`,
    now: 'most',
    preposition: 'kor',
    postposition: 'után előtt közben',
    circumstance: `
      ma-este irodában munkában munkahelyen otthon edzőteremben autóban
      éhgyomorra vízzel`,
    with: 'együtt',
    link: 'a az még',
    filler: `
      én nekem már épp(|en) imént előbb is összes minden mind(|et) mindegyik
      be el meg van vannak szeretné(k|m) akarom reggel(|i|ihez|ire) délelőtt
      délben délután este esti ebéd(|hez|re) vacsor(a|ához) időzítő* stopper*
      következő étrend táplálék kérek bevételét adj adjál add itt
      az-(előbb|imént) végre rendben új tervezett esedékes szokásos lett
      lettek stoppert egyébként napló(ba|mba) ismét megint újra nemrég gyorsan
      szokás-szerint amúgy pont uzsonnára számláló* programot programomat
      adag* összeset mindegyiket ezt ezeket kérném akarok szeretnénk
      alkalmazásba appba`,
    article: 'egy',
    and: 'és',
    each: 'egyenként',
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
    500: 'fél-liter* félliter*',
    1000: 'liter(|t|es|nyi)',
  },
  containers: {
    125: 'fél-(pohár|poharat|bögre)',
    250: `
      (|egész-)pohár poharat pohár(ral|nyi) bögr(e|ét|ével) csész(e|ét|ével)
      fél-(üveg|palack|kulacs) még-egy-(víz|vizet) pohárk(a|át)
      (első|második|harmadik|negyedik|ötödik|hatodik)-pohár`,
    500: `
      (|egész-)(üveg|palack) üveg(et|gel|nyi) palack(ot|kal|nyi)
      kulacs(|ot|nyi) (első|második|harmadik)-(üveg|palack)`,
  },
};
