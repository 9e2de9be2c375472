/** Earlier screens stay in the page, hidden. */
export function labelled(page, name) {
  return page.getByLabel(name, { exact: true }).filter({ visible: true });
}

export async function tap(page, ...names) {
  for (const name of names) await labelled(page, name).last().click();
}

export async function onboard(page) {
  await page.goto('/');
  await tap(
    page,
    'Continue',
    'I understand and accept',
    'Continue',
    'Get started',
  );
}
