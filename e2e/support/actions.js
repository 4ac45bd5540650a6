// User actions on the current screen. Earlier screens of the stack stay in the page, hidden.

export const fillField = (page, label, text) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);

export const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
