/**
 * Returns `previousValue` if it has the same fields as `value`, so that React sees no change.
 * zustand's `shallow` builds two Maps per call, which is too slow for thousands of activities.
 */
export function reuseIfEqual(previousValue, value) {
  if (!previousValue) return value;
  const keys = Object.keys(value);
  if (keys.length !== Object.keys(previousValue).length) return value;
  for (const key of keys) {
    if (previousValue[key] !== value[key]) return value;
  }
  return previousValue;
}
