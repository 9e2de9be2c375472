import type { Language } from '../src/languages';
import { stem, wholeWords } from './whole-words';

const loanWords = wholeWords([
  stem('detox'),
  'die[- ]?off',
  'anti-?fungals?',
  'cleans(e|es|ed|ing)',
]);

/**
 * Cure, treat, heal, detox, cleanse, antifungal, kill and starve. Each comment
 * names the everyday words that its list must leave alone.
 */
const claimWords: Record<Language, RegExp> = {
  // cured meat, health
  en: wholeWords([
    'cur(e|es|ing)',
    'cured(?! meat)',
    'treat(s|ed|ing|ments?)?',
    'heal(s|ed|ing)?',
    'kill(s|ed|ing)?',
    'starv(e|es|ed|ing)',
  ]),
  // queso curado, tratar de, sana
  es: wholeWords([
    'cura(n|r|ción)?',
    stem('curativ'),
    'trata[nr]?(?! del? )',
    'tratamientos?',
    'sana(r|ción|dora?)',
    stem('desintoxic'),
    stem('depura'),
    stem('antifúngic'),
    stem('antimicótic'),
    'mata[nr]?',
  ]),
  // carne curada, trata-se de
  pt: wholeWords([
    'cura[mr]?',
    stem('curativ'),
    'trata[mr]?(?!-se| d[aeo])',
    'tratamentos?',
    'sarar?',
    stem('desintoxic'),
    stem('depura'),
    stem('antifúngic'),
    'mata[mr]?',
  ]),
  // Heilbutt, unbehandelte Zitrone
  de: wholeWords([
    '(ge)?heilt',
    'heilen',
    stem('heil(end|sam|ung)'),
    'behandel[nt]',
    stem('behandlung'),
    stem('entgift'),
    stem('entschlack'),
    'darmreinigung',
    stem('antimykoti'),
    stem('pilz(hemm|töt)end'),
    '(ab)?töte[nt]',
    stem('aushunger'),
    'hungert',
  ]),
  // soigneusement, citron non traité
  fr: wholeWords([
    stem('guéri'),
    'cures?',
    'soigne(nt|r)?',
    'traite(nt|r|ments?)?',
    stem('détox'),
    stem('dépurati'),
    stem('purifi'),
    'antifongiques?',
    'tue(nt|r)?',
    'affame(nt|r)?',
  ]),
  // con cura, avendo cura di, si tratta di
  it: wholeWords([
    '(?<!con )cura(?! d[ei])',
    'cura(no|re)',
    stem('curativ'),
    'tratta(re|ment[io])',
    stem('guari'),
    stem('disintossic'),
    stem('depura'),
    stem('antimicotic'),
    stem('antifungin'),
    stem('uccid'),
    'affama(no|re)?',
  ]),
  // Japanese and Thai put no spaces between words.
  ja: /治[療癒すしるり]|完治|癒や?[すし]|デトックス|解毒|クレンズ|浄化|ダイオフ|抗真菌|殺[菌すし]|死滅|餓死/,
  // lecz, leczo, oczyść
  pl: wholeWords([
    '(wy|u)?lecz(y|ą|yć|eni[aeu])',
    stem('lecznicz'),
    stem('uzdr[ao]wi'),
    stem('detoks'),
    stem('odtru'),
    stem('oczyszcza'),
    stem('przeciwgrzybicz'),
    stem('zabij'),
    '(za|wy)?głodz(i|ą|ić)',
  ]),
  // geneesmiddel, onbehandelde citroen
  nl: wholeWords([
    'geneest?',
    'genez(en|ing|ende?)',
    'behandel(t|en|ing|ingen)',
    stem('ontgift'),
    stem('ontslak'),
    'reinigingskuur',
    stem('antischimmel'),
    'schimmel(werend|dodend)e?',
    'doodt',
    'doden',
    stem('uithonger'),
    'hongert',
  ]),
  // läkare, läkemedel, hela, avgift
  sv: wholeWords([
    'botar?',
    'botemedel',
    'behandlar?',
    stem('behandling'),
    'läk(a|er|ande)',
    'hela(r|nde)',
    'avgift(a|ar|ande|ning)',
    stem('utrens'),
    'svamp(dödande|hämmande)',
    'dödar?',
    'svält(a|er)',
  ]),
  // soğanı öldürün, temizleyin
  tr: wholeWords([
    stem('tedavi'),
    stem('[iİ]yileştir'),
    stem('şifa'),
    stem('detoks'),
    stem('arındır'),
    'mantar önleyici',
    'öldür(ür|en|ücü)',
    'aç bırak(ır|an)',
  ]),
  // รักษา alone also means to keep, and ข่า is galangal
  th: /รักษา(โรค|อาการ|เชื้อ|การติดเชื้อ|แคนดิดา)|บำบัด|เยียวยา|หายขาด|ดีท็อกซ์|(ล้าง|ขับ)(สาร)?พิษ|ต้านเชื้อรา|ฆ่า/,
  // sửa chữa, giá trị
  vi: wholeWords([
    '(?<!sửa )chữa',
    'điều trị',
    'trị (bệnh|nấm)',
    '(giải|thải) độc',
    'thanh lọc',
    '(kháng|chống) nấm',
    'diệt',
    'giết',
    'bỏ đói',
  ]),
};

export function healthClaims(text: string, language: Language): string[] {
  const claim = claimWords[language].exec(text) ?? loanWords.exec(text);
  return claim ? [`health claim "${claim[0]}"`] : [];
}
