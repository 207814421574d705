/**
 * Returns the `values` of the fields that the user changed.
 * A PATCH of only these cannot overwrite what someone else saved while the form was open.
 */
export function pickChangedValues<Values extends object>(
  values: Values,
  dirtyFields: Record<string, unknown>,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(([name]) => dirtyFields[name]);
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
