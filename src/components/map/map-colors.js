import { useTheme } from '../../providers/theme.js';

const MAP_COLORS_BY_SCHEME = {
  light: {
    water: '#d9e3ec',
    land: '#f6f6f4',
    line: '#d3d5d8',
    grid: '#e9e9e7',
    position: '#0a6cff',
  },
  dark: {
    water: '#0a0e13',
    land: '#1d1f23',
    line: '#393c42',
    grid: '#27292e',
    position: '#3d94ff',
  },
};

export function useMapColors() {
  return MAP_COLORS_BY_SCHEME[useTheme().scheme];
}
