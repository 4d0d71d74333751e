import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import { type CSSProperties, type FocusEvent, type ReactElement, useEffect, useRef } from 'react';

/** `contentVisibility` skips the style and layout of the descendants, which keep their sizes and scroll offsets. */
const COVERED_STYLE: CSSProperties = { visibility: 'hidden', contentVisibility: 'hidden' };

function isFocusLost(): boolean {
  return document.activeElement === document.body || document.activeElement?.closest('[inert]') !== null;
}

/**
 * Makes a covered screen inert and invisible. A pushed screen takes the keyboard focus, and a screen that is
 * uncovered returns it to the element that had it.
 */
export function ScreenFocusScope({ children }: { children: ReactElement }): ReactElement {
  const isFocused = useIsFocused();
  const isPushed = useNavigationState((state) => state.type === 'stack' && state.index > 0);
  // New parameters can replace the content, and with it the focused element.
  const { params } = useRoute();
  const scopeRef = useRef<HTMLDivElement>(null);
  const lastFocusedRef = useRef<HTMLElement>(null);

  useEffect(() => {
    const scope = scopeRef.current;
    if (!isFocused || scope === null || scope.contains(document.activeElement)) return;
    // A tab's screen leaves the focus on the tab button.
    if (!isPushed && !isFocusLost()) return;
    const target = lastFocusedRef.current?.isConnected ? lastFocusedRef.current : scope;
    target.focus({ preventScroll: true });
  }, [isFocused, isPushed, params]);

  function recordFocus({ target, currentTarget }: FocusEvent<HTMLElement>): void {
    // React also bubbles the events of modals, which are outside the scope's element.
    if (currentTarget.contains(target)) lastFocusedRef.current = target;
  }

  return (
    <div
      ref={scopeRef}
      inert={!isFocused}
      tabIndex={-1}
      onFocus={recordFocus}
      style={isFocused ? undefined : COVERED_STYLE}
      className="flex min-h-0 flex-1 flex-col focus-visible:outline-none"
    >
      {children}
    </div>
  );
}
