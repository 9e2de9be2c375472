import type { PhraseTable } from '../phrase-table';

export const ro: PhraseTable = {
  examples: {
    logWater: 'Adaugă un pahar de apă',
    markSupplementsTaken: 'Mi-am luat suplimentele',
    startWorkout: 'Începe antrenamentul',
    daySummary: 'Cum merge ziua mea?',
  },
  words: {
    refusal: `
      nu n niciodată fără mâine ieri târziu excepția afară trebuie o-să am-să
      voi cu-mine niște-pahare ce-zi farmacie magazin de-la-farmacie
      (am|mai-am)-de-(băut|luat) de-băut de-luat a-(băut|luat) au-(băut|luat)
      pe-zi în-fiecare-zi
      la-(fiert|flori|plante|frigider|supă|ciorbă|aluat|orez|cumpărături|lista)
      vitaminele-(a|e) vremea ceasul cum-e(|ste)-vremea`,
    question: `
      cât(|ă|e) câți cum ce care când unde dacă oare arată arăți spune spui
      zi-mi dă-mi afișează`,
    greeting: 'salut hei bună deci păi da bine mulțumesc mersi',
    request: '(te|vă)-rog poți puteți ai-putea putem',
    water: 'apă apa apei hidratare încă-o-apă',
    waterDetail: `
      niște puțină încă alt(|ă|e) cam vreo aproximativ mar(e|i) mic(|ă|i)
      plin(|ă) întreg întreagă rece caldă plată minerală consum(|ul)
      cu-(lămâie|gheață) de-la-robinet simplă filtrată în-plus circa exact
      plin(e|i) întregi fierbinte călduță proaspătă carbogazoasă de-izvor
      în-jur-de`,
    supplements: `
      supliment(e|ele|elor|ul) vitamine(|le|lor) pastile(|le) capsule(|le)
      tablete(|le)`,
    workout: `
      antrenament(|ul|ului) antren(ez|ăm) exerciții(|le) sport sesiune(|a)
      workout(|-ul) mișcare gimnastic(ă|a) să-ne-antrenăm fitness ședinț(a|ă)
      cardio yoga pilates stretching(|ul) antrenament(|ul)-de-forță`,
    summary: `
      rezumat(|ul) rezumă sumar(|ul) progres(|ul) raport(|ul) bilanț(|ul)
      situația status(|ul) statistici(|le) recapitul* rezultate(|le) stadiul
      evoluția`,
    progress: `
      stau merge descurc descurcat decurge rămas obiectiv(|ul) destulă
      suficientă mers atins`,
    today: 'azi astăzi zi ziua zilei zilnic(|e)',
    add: 'adaug(|ă|i) adăuga(|ți) pune pui plus contorizează',
    record: `
      (not|înregistr|marc|bif|salv)(ează|ezi|ez|a|ați) march(ează|ezi|ez)
      trece treci scrie confirmă consemnează introdu ține-minte consemnezi
      loghează însemnează`,
    drank: 'băut(|ă|e) consumat(|ă) dat-pe-gât terminat-de-băut',
    took: 'luat(|e) înghițit administrate gata bifate',
    finished: 'terminat golit',
    start: `
      încep(|e|em|i|eți) porn(ește|ești|esc|im|i|iți) start lansează deschide
      (dă|dă-i)-drumul hai timpul pregătit(|ă) gata-(de|să) dai-drumul
      demarează activează haide(|ți) pornire (dă|dă-i|dai)-drumul-la hai-la
      trec(em|i)-la mergem merg să-ne-antrenăm deschizi lansezi activezi
      e-momentul e-vremea`,
    now: 'acum',
    preposition: 'după înainte în-timpul la',
    circumstance: 'diseară acasă în-mașină pe-stomacul-gol',
    with: 'cu',
    link: 'meu mea mele de din',
    filler: `
      eu mi îmi mă ne le l am au fost sunt e este deja tocmai mai tot toate ca
      că drept să în pe pentru pentru-mine vreau aș-vrea dimineață dimineața
      seara seară prânz cină micul-dejun jurnal(|ul) aplicație cronometru(|l)
      timer(|ul) următor(|ul) următoarea alimentare facem fă până a-fost
      adineauri mai-devreme în-sfârșit nou programat(|e) zilnică aș putea
      doresc dori vrea ajută-mă total evidență temporizator(|ul) program(|ul)
      fizic(|e) nutritive asta fac apropo din-nou iar recent repede
      ca-de-obicei acum-puțin-timp amiază după-amiază istoric(|ul) contor(|ul)
      rutina planul doza dozele nostru fiind îți acest(|ea) această chiar
      toată totul administrarea la-(total|totalul|jurnal|jurnalul|evidență)`,
    article: 'un o',
    and: 'și',
    each: 'a-câte de-câte fiecare',
    point: 'virgulă',
  },
  numbers: {
    0: 'zero',
    0.25: 'sfert(|uri)',
    0.5: 'jumătate jumate juma',
    1: 'unu una',
    2: 'doi două',
    3: 'trei',
    4: 'patru',
    5: 'cinci',
    6: 'șase',
    7: 'șapte',
    8: 'opt',
    9: 'nouă',
    10: 'zece',
    11: 'unsprezece',
    12: '(doi|două)sprezece',
    13: 'treisprezece',
    14: 'paisprezece',
    15: 'cincisprezece',
    16: 'șaisprezece',
    17: 'șaptesprezece',
    18: 'optsprezece',
    19: 'nouăsprezece',
    20: 'douăzeci',
    30: 'treizeci',
    40: 'patruzeci',
    50: 'cincizeci',
    60: 'șaizeci',
    70: 'șaptezeci',
    80: 'optzeci',
    90: 'nouăzeci',
    100: 'sut(ă|e)',
    1000: 'mie mii',
  },
  units: {
    1: 'de-ml (|de-)mililitr(u|i)',
    10: 'de-cl (|de-)centilitr(u|i)',
    29.57: '(|de-)unci(e|i)',
    100: 'decilitr(u|i)',
    1000: 'litr(u|i)',
    1500: 'litru-(jumătate|jumate)',
    2500: 'doi-litri-(jumătate|jumate)',
  },
  containers: {
    250: `
      pahar(|e|ul) păhărel can(ă|a) căni ceașcă încă-o-apă păhărele căniț(ă|e)
      cești primul-pahar al-(doilea|treilea|patrulea|cincilea|șaselea)-pahar`,
    375: 'pahar-jumate',
    500: 'sticl(ă|e|a|uță) sticluțe (prima|a-doua|a-treia)-sticlă',
  },
};
