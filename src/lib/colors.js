const lightColors = {
  background: '#fefefe',
  surface: '#ffffff',
  fill: '#f2f2f3',
  foreground: '#000000',
  muted: '#6e6e73',
  border: '#e4e4e4',
  onchain: '#c94a00',
  lightning: '#6a35e0',
  incoming: '#00701a',
  destructive: '#b90008',
};

const darkColors = {
  background: '#000000',
  surface: '#141415',
  fill: '#1c1c1e',
  foreground: '#fcfcfc',
  muted: '#98989e',
  border: '#29292b',
  onchain: '#ff8c00',
  lightning: '#b08cff',
  incoming: '#2fcf55',
  destructive: '#ff5468',
};

export const COLORS_BY_SCHEME = { light: lightColors, dark: darkColors };

/** Adds an alpha channel, 0 to 1, to a six-digit hex colour. */
export function addAlpha(hexColor, alpha) {
  const alphaByte = Math.round(alpha * 255);
  return hexColor + alphaByte.toString(16).padStart(2, '0');
}
