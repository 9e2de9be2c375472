/** Strings by their dotted path: "menemen.steps.0". */
export type Strings = Map<string, string>;

export function flatten(tree: unknown): Strings {
  return new Map(leavesOf(tree, []));
}

function leavesOf(node: unknown, path: string[]): [string, string][] {
  if (typeof node === 'string') return [[path.join('.'), node]];
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap(([key, child]) =>
    leavesOf(child, [...path, key]),
  );
}
