import type { PhraseTable } from '../phrase-table';

export const pl: PhraseTable = {
  examples: {
    logWater: 'Dodaj szklankę wody',
    markSupplementsTaken: 'Oznacz suplementy jako wzięte',
    startWorkout: 'Rozpocznij trening',
    daySummary: 'Jak mi dziś idzie?',
  },
  words: {
    refusal: `
      nie nigdy bez jutro wczoraj później oprócz wyjątkiem poza muszę będę
      sobą dziennie codziennie witaminy-(z|d|c|b|a) pogod* godzina`,
    question: `
      czy ile jak jak(i|a|ie) co kiedy gdzie pokaż pokazać powiedz podaj
      sprawdź wyświetl daj`,
    greeting: 'hej cześć no dobra okej więc tak dzięki dziękuję dzień-dobry',
    request: `
      proszę poproszę (|czy-)(możesz|mógłbyś|mogłabyś|możemy)
      (zapiszesz|oznaczysz|zanotujesz|wpiszesz|dodasz|włączysz|odpalisz)`,
    water: 'wod(a|y|ę|zie) wodą nawodnieni(e|a) jeszcze-jedn(a|ą)-wod(a|ę)',
    waterDetail: `
      trochę kolejn* około jakieś mniej-więcej duż(a|ą|e|y|ej|ych)
      mał(a|ą|e|y|ej) cał(a|ą|y) pełn(a|ą|e) zimn* ciepł* mineraln*
      (|nie)gazowan* czyst* z-kranu z-(cytryną|lodem) przegotowan* filtrowan*
      letni* dodatkow* zwykł* spoży(cie|cia) dokładnie mał(ych|ego) duż(ego)
      całe całej pełny gorąc* źródlan* śwież* chłodn* jakąś`,
    supplements: `
      suplement(|y|ów|ami|ację|acja) suple witamin(y|ki) witamin tabletki
      tabletek kapsułki pigułki`,
    workout: `
      trening(|u|iem|i) treningow* ćwiczeni(a|e) ćwiczeń (|po)ćwiczyć
      (|po)trenować (|po)ćwiczmy ćwiczymy trenujemy (|po)trenujmy sesj(a|ę)
      workout kolejny-trening trening-siłowy (c|k)ardio jog(a|ę|i) pilates
      rozciągani(e|a) ćwiczeniami sesji gimnastyk(a|ę|i)`,
    summary: `
      podsum(uj|owanie|ować|owania) postęp(|y|ów) raport bilans status
      statystyki przegląd streść streszczenie zestawienie stan sytuacja`,
    progress: `
      idzie poszło radzę zostało brakuje cel(|u) wygląda mija stoję
      wystarczająco wynik(|i) minął wypadam osiągn*`,
    today: `
      dziś dzisiaj dzisiejsz* dzień dnia dzienn* codzienne do-tej-pory dotąd`,
    add: 'doda(j|ć|jcie) dolicz(|yć) dorzuć plus do-bilansu wrzuć dodasz',
    record: `
      (za|w|do)pis(z|ać) (za|od)not(uj|ować) zarejestr(uj|ować) odhacz(|yć)
      zaloguj wprowadź potwierd(ź|zam) zalicz odfajkuj wbij zapiszesz
      oznaczysz zanotujesz wpiszesz wprowadzić (o|za)znacz(|yć)`,
    drank: `
      (|wy|na|do)pił(em|am) wypi(te|ta|tą|tej|ty|cie|to) wychylił(em|am)
      spożył(em|am)`,
    took: `
      (wzią|przyją|łykną|połkną)łem (wzię|przyję|łyknę|połknę)(łam|te|cie)
      zaży(łem|łam|te|cie) brał(em|am) zaliczone zrobione zjadł(em|am) gotowe
      odhaczone ogarnięte połknię(te|cie) łyknięte przyjmował(em|am)
      przyjęt(o|ych) zażyt(o|ych) wzięto`,
    finished: 'skończył(em|am) opróżnił(em|am)',
    start: `
      (rozpocz|zacz)(nij|nijmy|ąć|ynam|ynamy|ynajmy|ynaj) start(|uj|ujemy)
      wystartuj włącz(|yć) uruchom(|ić) odpal(|aj|ić) otwórz czas pora
      gotow(y|a) (|po)ćwiczmy ćwiczymy trenujemy (|po)trenujmy zróbmy lecimy
      jedziemy ruszamy bierzmy-się do-dzieła rozpoczęcie uruchamiam odpalamy
      odpalam chodźmy idziemy idę chodź aktywuj wystartować ruszajmy
      zabierajmy-się włączysz odpalisz włączam startuję ruszam`,
    now: 'teraz',
    preposition: 'po przed podczas przy o',
    circumstance: `
      (dziś|dzisiaj)-wieczorem w-(pracy|domu|biurze|aucie)
      na-(siłowni|czczo|spacerze)`,
    with: 'z ze',
    link: 'mój moj(a|e|ą|ego|ej) moich swoj(e|ą) swój jeszcze',
    filler: `
      ja mi mnie się sobie już właśnie też również wszystk(ie|o|ich) jako że
      to do na w za dla chcę chciał(|a)bym jestem są zostały rano rana porann*
      wieczor* południu śniadani(a|e|u) obiad(|u) obiedzie kolacji chwilą
      dziennik* aplikacji stoper minutnik timer licznik następn* diety
      dawk(ę|i) swoich przed-chwilą dopiero-co wreszcie w-końcu nowy
      zaplanowan* komplet mam był(y|a) czasomierz odliczanie plan program
      pomóż zestaw znowu znów ponownie niedawno chwilę-temu przed-momentem
      szybko jak-zwykle przy-okazji południe przedpołudni(e|u) historii
      rejestru sumy konta nasz dzienniczka tę ten te swojego`,
    and: 'i oraz',
    each: 'każd(a|y)',
    point: 'przecinek',
  },
  numbers: {
    0: 'zero',
    0.25: 'ćwierć czwarte',
    0.5: 'pół połow(a|ę)',
    1: 'jed(en|na|ną|no|nej)',
    1.5: 'półtor(a|ej)',
    2: 'dw(a|ie|óch)',
    3: 'trzy trzech',
    4: 'cztery',
    5: 'pięć',
    6: 'sześć',
    7: 'siedem',
    8: 'osiem',
    9: 'dziewięć',
    10: 'dziesięć',
    11: 'jedenaście',
    12: 'dwanaście',
    13: 'trzynaście',
    14: 'czternaście',
    15: 'piętnaście',
    16: 'szesnaście',
    17: 'siedemnaście',
    18: 'osiemnaście',
    19: 'dziewiętnaście',
    20: 'dwadzieścia',
    30: 'trzydzieści',
    40: 'czterdzieści',
    50: 'pięćdziesiąt',
    60: 'sześćdziesiąt',
    70: 'siedemdziesiąt',
    80: 'osiemdziesiąt',
    90: 'dziewięćdziesiąt',
    100: 'sto',
    200: 'dwieście',
    300: 'trzysta',
    400: 'czterysta',
    500: 'pięćset',
    600: 'sześćset',
    700: 'siedemset',
    800: 'osiemset',
    900: 'dziewięćset',
    1000: 'tysiąc(|e) tysięcy',
  },
  units: {
    1: 'mililitr*',
    10: 'centylitr*',
    29.57: 'uncj(a|e|ę|i)',
    100: 'decylitr*',
    1000: 'litr(|a|y|ów|ową|owa|owe)',
  },
  containers: {
    250: `
      szklan(ka|kę|ki|ek|eczkę)(|-po) kub(ek|ki|ka|ków)(|-po) filiżank(a|ę|i)
      jeszcze-jedn(a|ą)-wod(a|ę) szklaneczk(a|i) kubecz(ek|ki|ka)
      (pierwszą|drugą|trzecią|czwartą|piątą|szóstą)-szklankę`,
    500: `
      butel(ka|kę|ki|ek|eczkę)(|-po) bidon(|y|u) buteleczk(a|i)
      (pierwszą|drugą|trzecią)-butelkę`,
  },
};
