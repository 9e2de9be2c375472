const sentencePauseSec = 1;

/** One spoken sentence. */
export interface Clip {
  path: string;
  seconds: number;
}

export interface SpokenLine {
  atSec: number;
  clips: Clip[];
}

export interface Cue {
  path: string;
  atSec: number;
}

/** Times each sentence. A line and its last pause must end before what follows. */
export function placeLines(lines: SpokenLine[], closingBellSec: number): Cue[] {
  return lines.flatMap((line, index) =>
    placeLine(line, lines[index + 1]?.atSec ?? closingBellSec),
  );
}

function placeLine(line: SpokenLine, limitSec: number): Cue[] {
  const cues: Cue[] = [];
  let atSec = line.atSec;
  for (const clip of line.clips) {
    cues.push({ path: clip.path, atSec });
    atSec += clip.seconds + sentencePauseSec;
  }

  if (atSec > limitSec) {
    throw new Error(
      `The line at ${line.atSec} s runs until ${atSec.toFixed(1)} s but must end by ${limitSec} s. Shorten it or move it.`,
    );
  }
  return cues;
}
