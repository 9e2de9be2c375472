const fewestLetters = 5;

/** In a shorter word, one slip is too often another word. */
export function mayHaveTypo(typed: string): boolean {
  return typed.replace(/\P{L}/gu, '').length >= fewestLetters;
}

/** Whether a word starts with what was typed, but for one letter wrong, extra, missing or swapped. */
export function startsOneSlipAway(word: string, typed: string): boolean {
  let at = 0;
  while (at < typed.length && word[at] === typed[at]) at++;

  const rest = typed.slice(at + 1);
  const isSwapped = word[at] === typed[at + 1] && word[at + 1] === typed[at];
  return (
    word.startsWith(rest, at + 1) ||
    word.startsWith(rest, at) ||
    word.startsWith(typed.slice(at), at + 1) ||
    (isSwapped && word.startsWith(rest.slice(1), at + 2))
  );
}
