import { useEffect, useState } from 'react';

/**
 * On unmount, focuses the element that had the focus before the first render. react-native-web's modal reads
 * that element in an effect, by which time a field with `autoFocus` has replaced it.
 */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    },
    [opener],
  );
}
