export const PIN_WIDTH_PX = 32;
export const PIN_HEIGHT_PX = 44;
/** The tip is at the bottom centre. */
export const PIN_PATH = 'M16 43C12 36 2 25 2 15.5a14 14 0 0 1 28 0C30 25 20 36 16 43Z';
export const PIN_DOT_PATH = 'M11 15.5a5 5 0 1 0 10 0a5 5 0 1 0 -10 0Z';
