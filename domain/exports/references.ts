const REFERENCE_FIELD_NAME = /Ids?$/;

function replaceInValue(
  value: unknown,
  isReference: boolean,
  newIds: ReadonlyMap<string, string>,
): unknown {
  if (typeof value === 'string') return isReference ? (newIds.get(value) ?? value) : value;
  if (Array.isArray(value)) return value.map((item) => replaceInValue(item, isReference, newIds));
  if (typeof value === 'object' && value !== null) return replaceReferences(value, newIds);
  return value;
}

/** Copies `data`, mapping each field whose name ends in `Id` or `Ids`, at any depth, by `newIds`. */
export function replaceReferences(
  data: object,
  newIds: ReadonlyMap<string, string>,
): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(data).map(([name, value]) => [
      name,
      replaceInValue(value, REFERENCE_FIELD_NAME.test(name), newIds),
    ]),
  );
}
