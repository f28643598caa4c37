export const SCREEN_MARGIN = 16;
export const GAP = 10;
export const CARD_RADIUS = 16;
export const CONTROL_RADIUS = 14;
export const BUTTON_HEIGHT = 52;
export const ROW_HEIGHT = 60;
export const TOUCH_TARGET = 44;
export const AD_BANNER_HEIGHT = 50;
