/** Locates the button inside `scope` (a page or a locator) whose accessible name equals `name`. */
export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
