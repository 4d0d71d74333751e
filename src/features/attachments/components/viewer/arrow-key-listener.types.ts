export interface ArrowKeyListenerProps {
  /** `offset` is -1 for the left arrow key and 1 for the right one. */
  onPress: (offset: number) => void;
}
