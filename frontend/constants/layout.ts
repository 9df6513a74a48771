export const CARD_RADIUS = 14;
export const SHEET_RADIUS = 20;
export const BUTTON_HEIGHT = 52;
export const MIN_TARGET_SIZE = 44;
export const PREVIEW_ASPECT_RATIO = 8 / 5;
export const LIST_MARGIN = 16;
export const SCREEN_MARGIN = 20;
export const CARD_SHADOW = {boxShadow: '0 1px 4px rgba(0, 0, 0, 0.06)'};
