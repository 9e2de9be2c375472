export function fill(): void {}
