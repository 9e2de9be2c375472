import scripts from '../../data/wellness/meditations.json';
import { collectText } from './collect-text';
import { locales } from './locales';
import type { Meditation } from './types';

export const meditations: Meditation[] = scripts.map(
  ({ id, durationSec, captions }) => ({
    id,
    title: collectText(locales, (strings) => strings.meditations?.[id]?.title),
    summary: collectText(
      locales,
      (strings) => strings.meditations?.[id]?.summary,
    ),
    audioAsset: `${id}.m4a`,
    durationSec,
    captions: captions.map((caption) => ({
      atSec: caption.atSec,
      text: collectText(
        locales,
        (strings) => strings.meditations?.[id]?.captions?.[caption.id],
      ),
    })),
  }),
);
