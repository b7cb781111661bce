/**
 * No outside link picks a route. The app starts at its root, and a later link leaves the current
 * screen alone. Payment links reach Review through the `links` service.
 */
export function redirectSystemPath({ initial }) {
  return initial ? '/' : null;
}
