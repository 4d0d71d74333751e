import { useEffect } from 'react';

/** The controls that each key activates. react-native-web covers buttons, and Enter on everything but links. */
const ACTIVATION_SELECTORS: Record<string, string> = {
  ' ': 'div:is([role="checkbox"], [role="radio"], [role="tab"], [role="row"])',
  Enter: '[role="link"]:not(a)',
};

const ARROW_KEY_OFFSETS: Record<string, { ltr: number; rtl: number }> = {
  ArrowUp: { ltr: -1, rtl: -1 },
  ArrowDown: { ltr: 1, rtl: 1 },
  ArrowLeft: { ltr: -1, rtl: 1 },
  ArrowRight: { ltr: 1, rtl: -1 },
};

/** Returns the tab or radio button of the same group to which the arrow `key` leads from `control`. */
function findAdjacentOption(control: HTMLElement, key: string): HTMLElement | undefined {
  const offsets = ARROW_KEY_OFFSETS[key];
  const group = control.closest('[role="tablist"], [role="radiogroup"]');
  if (offsets === undefined || group === null) return undefined;

  const options = Array.from(group.querySelectorAll<HTMLElement>('[role="tab"], [role="radio"]'));
  if (!options.includes(control)) return undefined;
  const offset = getComputedStyle(group).direction === 'rtl' ? offsets.rtl : offsets.ltr;
  return options.at((options.indexOf(control) + offset) % options.length);
}

function handleKeyDown(event: KeyboardEvent): void {
  const { target, key } = event;
  if (!(target instanceof HTMLElement) || event.altKey || event.ctrlKey || event.metaKey) return;

  const activationSelector = ACTIVATION_SELECTORS[key];
  const adjacentOption = findAdjacentOption(target, key);
  if (activationSelector !== undefined && target.matches(activationSelector)) {
    event.preventDefault();
    if (!event.repeat) target.click();
  } else if (adjacentOption !== undefined) {
    event.preventDefault();
    adjacentOption.focus();
  }
}

/** Handles the keys that WAI-ARIA specifies for each control's role, on the whole page. */
export function useControlKeys(): void {
  useEffect(() => {
    // `Pressable` stops the propagation of Enter.
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);
}
