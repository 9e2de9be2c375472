import type { Fault } from './fault';

/** Lists faults under their files, with at most `limit` for each. */
export function formatReport(faults: Fault[], limit: number): string {
  if (faults.length === 0) return 'No faults.';

  const lines = [];
  for (const file of new Set(faults.map((fault) => fault.file))) {
    const own = faults.filter((fault) => fault.file === file);
    lines.push(
      file,
      ...own.slice(0, limit).map((fault) => `  ${fault.message}`),
    );
    if (own.length > limit) lines.push(`  and ${own.length - limit} more`);
  }
  return [...lines, '', `Faults: ${faults.length}`].join('\n');
}
