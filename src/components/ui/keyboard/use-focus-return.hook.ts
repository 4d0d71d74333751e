/** A phone's system returns the focus when a modal closes. */
export function useFocusReturn(): void {}
