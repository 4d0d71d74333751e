import type { ArrowKeyListenerProps } from './arrow-key-listener.types';

/** Phones deliver key events to text inputs only. */
export function ArrowKeyListener(_props: ArrowKeyListenerProps): null {
  return null;
}
