/** A unit vector in screen coordinates: `x` is 1 for the right arrow key, and `y` is 1 for the down arrow key. */
export interface ArrowDirection {
  x: number;
  y: number;
}

export interface ArrowKeyListenerProps {
  onPress: (direction: ArrowDirection) => void;
}
