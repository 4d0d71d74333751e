/** Empty, because LegendList passes the phone's keyboard props on to a DOM element, which rejects them. */
export const KEYBOARD_SCROLL_PROPS = {};
