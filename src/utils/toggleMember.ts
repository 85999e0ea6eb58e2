/** Returns a copy of `members` with `value` added if it was absent, or removed if present. */
export function toggleMember<Value>(members: Iterable<Value>, value: Value): Set<Value> {
  const result = new Set(members);
  if (!result.delete(value)) result.add(value);
  return result;
}
