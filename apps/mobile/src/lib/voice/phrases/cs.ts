import type { PhraseTable } from '../phrase-table';

export const cs: PhraseTable = {
  examples: {
    logWater: 'Přidej sklenici vody',
    markSupplementsTaken: 'Označ doplňky jako užité',
    startWorkout: 'Spusť trénink',
    daySummary: 'Jak si dnes vedu?',
  },
  words: {
    refusal: `
      ne nikdy bez zítra včera později kromě výjimkou musím budu sebou denně
      každý-den vitam(í|i)ny-(a|k) s-sebou počasí hodin`,
    question: `
      kolik jak jak(ý|á|é) co kdy kde jestli zda ukaž ukázat řekni zobraz(|it)
      pověz dej-mi`,
    greeting: 'ahoj hej no tak dobře jo ano díky děkuji dobré-ráno',
    request: `
      prosím prosím-tě můžeš můžete můžeme (mohl|mohla)-bys mohli-byste
      (nemohl|nemohla)-bys zapíšeš označíš zaznamenáš přidáš spustíš`,
    water: `
      vod(a|u|y|ě|ou) vodičk(u|y) minerálk(a|u|y) pitn(ý|ého)-režim(|u)
      ještě-jedn(a|u)-vod(a|u)`,
    waterDetail: `
      trochu asi zhruba přibližně cca velk* mal(á|ou|é|ý) pln(á|ou|é) studen*
      tepl* vlažn* čist* (|ne)perliv* minerální z-kohoutku cel(ou|ý)
      s-(citronem|ledem) obyčejn* kohoutkov* navíc příjem příjmu další přesně
      hork* chladn* čerstv* pramenit* filtrovan* nějak(ou|ých) ledov*`,
    supplements: `
      doplňk(y|ů) doplněk suplement(y|ů) supl(e|íky) vitam(í|i)n(y|ů|ky)
      prášky tablet(y|ky) pilulky kapsle`,
    workout: `
      trénink(|u|em) tréninkov* cvičení(|m) (|za)cvičit (|za)trénovat workout
      cvičební* cviky cvičíme cvičme posilování posilovat kardio jóg(a|u|ou)
      pilates protahování strečink rozcvičk(a|u|ou)`,
    summary: `
      shrnutí shrň shrnout souhrn přehled pokrok(|y) stav bilanc(e|i)
      statistik(y|u) report na-tom rekapitul* výsledky zprávu hlášení
      vyhodnocení zhodnoť`,
    progress: `
      vedu jde daří zbývá chybí cíl(|e) dost vypadá splnil(|a) stojím probíhá
      šlo`,
    today: 'dnes dneska dneš(ek|ku|ka) dnešní* den dne denní* zatím',
    add: 'přid(ej|ejte|at|áš) přič(ti|íst) připiš plus dej hoď',
    record: `
      zapiš(|te) zapsat zaznamen(ej|ejte|at) označ(|it|te) (od|za)škrtn(i|out)
      ulož(|it) poznamenej poznač zaeviduj potvrď zaloguj zadej zadat
      započítej odfajfkuj zapíšeš označíš zaznamenáš eviduj napiš napsat
      připsat poznamenat zaregistruj vlož`,
    drank: '(|vy|na|do)pil(|a) vypit(o|ou|á|é|ý) dal(|a) měl(|a)',
    took: `
      vzal(|a) užil(|a) spolkl(|a) snědl(|a) bral(|a) vzat(é|y|o)
      užit(é|y|o|í) hotov(o|é) splněn(o|é) v-sobě spolknut(é|y) spolykal(|a)
      splněny`,
    anyPerson: `
      (|vy|na|do)pil(|a) (dal|měl|vzal|užil|spolkl|spolykal|snědl|bral)(|a)`,
    speaker: 'jsem sem',
    start: `
      spusť(|te) spustit začn(i|ěme|ěte|eme) začít začín(ám|áme) zahaj(|te)
      zahájit zapn(i|out) (|od|na)startuj start pusť otevři (jdeme|jdem|jdu)
      pojď(|me) čas připraven(|a|ý|á) spustíš pustit odstartovat jde-se
      hurá-na dáme rozjeď cvičíme cvičme aktivuj otevřít začnu spouštím
      zahajuj(i|u|eme)`,
    now: 'teď hned nyní',
    preposition: 'po před během při v ve',
    circumstance: '(dnes|dneska)-večer doma na-lačno',
    with: 's',
    link: `
      můj moje moji mé mého mých svoje své svůj ještě svou svoji mou mém svém`,
    filler: `
      já mi mě si se už již právě zrovna taky také všechn(y|o) vše všech jako
      že to je jsou mám do na k ke za pro chci (chtěl|chtěla|rád|ráda)-bych
      ráno ranní večer(|ní) dopoledne odpoledne snídani oběd(|u|ě) večeři
      chvílí deníku aplikace časovač stopky stravy dávku před-chvílí konečně
      svých svého nový naplánovan* záznam(|u) byly bych měření odpočet plán
      program potravinové výživové tu ty ten zase znovu opět nedávno
      před-chvilkou teďka rychle jako-obvykle mimochodem poledne svačině
      snídaní obědem večeří historie počítadla sestav(a|u) jednotku lekci náš
      tam v-(aplikaci|deníku)`,
    and: 'a',
    each: 'každ(á|ý)',
    point: 'čárka celých celá celé',
  },
  numbers: {
    0: 'nula',
    0.25: 'čtvrt(|ě|inu|iny)',
    0.5: 'půl(|ku) polovin(a|u)',
    1: 'jed(en|na|nu|no|né)',
    2: 'dv(a|ě|ou)',
    3: 'tři',
    4: 'čtyři',
    5: 'pět',
    6: 'šest',
    7: 'sedm',
    8: 'osm',
    9: 'devět',
    10: 'deset',
    11: 'jedenáct',
    12: 'dvanáct',
    13: 'třináct',
    14: 'čtrnáct',
    15: 'patnáct',
    16: 'šestnáct',
    17: 'sedmnáct',
    18: 'osmnáct',
    19: 'devatenáct',
    20: 'dvacet',
    30: 'třicet',
    40: 'čtyřicet',
    50: 'padesát',
    60: 'šedesát',
    70: 'sedmdesát',
    80: 'osmdesát',
    90: 'devadesát',
    100: 'sto stě sta set',
    1000: 'tisíc(|e)',
  },
  units: {
    1: 'mililitr*',
    10: 'centilitr*',
    29.57: 'unc(e|i|í)',
    100: 'decilitr* deci dec(ka|ky|ku)',
    1000: 'litr(|u|y|ů|ovou|ová|ové)',
  },
  containers: {
    250: `
      sklenic(|e|i)(|-po) sklenič(ka|ku|ky|ek)(|-po) sklenk(a|u|y)
      hrn(ek|ky|ku|eček) šál(ek|ky) ještě-jedn(a|u)-vod(a|u)
      hrn(ečky|íček|íčky|ků) sklenic
      (první|druhou|třetí|čtvrtou|pátou|šestou)-sklenici`,
    500: `
      l(a|á)h(ev|ve|vi|ví)(|-po) lahvičk(a|u|y) flašk(a|u|y)
      (první|druhou|třetí)-l(a|á)hev`,
  },
};
