/** Screens lower in the stack stay in the page, hidden. */
export const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });

export const press = (page, name) => page.getByRole('button', { name, exact: true }).last().click();
