/** A phone's system operates controls from an external keyboard itself. */
export function useControlKeys(): void {}
