import { createContext, useContext } from 'react';

import { getErrorText } from '../lib/error-text/index.js';

export const FormatterContext = createContext(null);

/** The formatter of the phone's locale. */
export function useFormat() {
  return useContext(FormatterContext);
}

/** `{ title, message }` for `error`, or null without one. */
export function useErrorText(error) {
  const formatter = useFormat();
  return error ? getErrorText(error, formatter) : null;
}
