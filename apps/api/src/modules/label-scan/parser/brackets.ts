const maxNoteLength = 80;

/** How many brackets are still open at the end of the text. */
export function bracketDepthAt(text: string): number {
  let depth = 0;
  for (const character of text) {
    if (character === '(') depth += 1;
    if (character === ')' && depth > 0) depth -= 1;
  }
  return depth;
}

/** Drops bracketed notes, including one that the text ends in the middle of. */
export function withoutBrackets(text: string): string {
  const shorter = text.replace(/\([^()]*\)/g, ' ');
  return shorter === text
    ? text.replace(/\(.*|\)/g, ' ')
    : withoutBrackets(shorter);
}

/** Splits at each separator that is outside brackets. */
export function splitOutsideBrackets(
  text: string,
  separator: RegExp,
): string[] {
  const parts: string[] = [];
  let start = 0;
  for (const { 0: mark, index } of text.matchAll(separator)) {
    // Looking for the closing bracket keeps one unread ")" from swallowing the rest of a list.
    const isInside =
      bracketDepthAt(text.slice(start, index)) > 0 &&
      closesBracket(text.slice(index, index + maxNoteLength));
    if (isInside) continue;
    parts.push(text.slice(start, index));
    start = index + mark.length;
  }
  return [...parts, text.slice(start)];
}

/** Whether the text closes a bracket that it did not open. */
export function closesBracket(text: string): boolean {
  return bracketDepthAt(`(${text}`) === bracketDepthAt(text);
}
