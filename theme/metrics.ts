export const PAGE_PADDING = 16;
export const CARD_GAP = 12;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 20;
export const CONTROL_RADIUS = 16;
export const TILE_RADIUS = 12;
export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
