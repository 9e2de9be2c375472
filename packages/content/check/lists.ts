export function without(items: string[], others: string[]): string[] {
  const unwanted = new Set(others);
  return items.filter((item) => !unwanted.has(item));
}

export function repeated(items: string[]): string[] {
  return items.filter((item, index) => items.indexOf(item) < index);
}
