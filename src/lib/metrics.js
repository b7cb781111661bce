export const PAGE_MARGIN = 20;
export const MIN_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 54;
export const ROW_HEIGHT = 68;
export const CARD_RADIUS = 26;
export const FIELD_RADIUS = 24;
export const PILL_RADIUS = 999;
export const TAB_BAR_HEIGHT = 60;

export const TRANSITION_MS = 160;
export const PRESS_SPRING = { damping: 22, stiffness: 420, mass: 0.6 };
