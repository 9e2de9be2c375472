const katakanaToHiragana = 'あ'.charCodeAt(0) - 'ア'.charCodeAt(0);

/** Letters that Unicode doesn't split into a base and an accent. */
const plainLetters: Record<string, string> = {
  ı: 'i',
  ł: 'l',
  đ: 'd',
  ø: 'o',
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
};

/** Evens out case, width, kana script and punctuation, leaving words with one space between them. */
export function tidy(text: string): string {
  return text
    .normalize('NFKC')
    .replaceAll('İ', 'i')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + katakanaToHiragana),
    )
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

/** Drops Latin accents only: Japanese voicing marks and Thai vowel and tone marks make other words. */
export function withoutAccents(tidyText: string): string {
  return tidyText
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[ıłđøßœæ]/g, (letter) => plainLetters[letter] ?? letter);
}
