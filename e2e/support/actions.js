// User actions on the current screen. Earlier screens of the stack stay in the page, hidden.

export const fillField = (page, label, text) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);

export const getButton = (page, name) => page.getByRole('button', { name });

/** Finds a row or tile by the start of its name, which continues with its subtitle. */
export const getRow = (page, title) => getButton(page, new RegExp(`^${title}`));

export const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
