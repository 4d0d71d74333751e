import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, shadows } from '@/theme/tokens';

import { AppText } from './app-text';
import { Icon } from './icon';
import { type Tone, TONE_STYLES } from './tone.styles';

const MIN_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 70;
const HEADER_CLEARANCE_PX = 72;

type ShowToast = (message: string, tone?: Tone) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Shows one toast at a time, below the header, where the keyboard cannot cover it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: Tone } | null>(null);
  const showToast = useCallback<ShowToast>((message, tone = 'accent') => setToast({ message, tone }), []);

  useEffect(() => {
    if (toast === null) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = Math.max(MIN_DURATION_MS, toast.message.length * DURATION_PER_CHARACTER_MS);
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <View
        className="pointer-events-none absolute inset-x-4 items-center"
        style={{ top: insets.top + HEADER_CLEARANCE_PX }}
      >
        {toast !== null && (
          <Animated.View
            entering={FadeInUp.duration(MOTION_DURATION_MS)}
            exiting={FadeOut.duration(MOTION_DURATION_MS)}
          >
            <View
              className="max-w-md flex-row items-center gap-2 rounded-lg border border-divider bg-surface-elevated px-4 py-3"
              style={{ boxShadow: shadows.overlay }}
            >
              <Icon name={TONE_STYLES[toast.tone].icon} size={20} color={toast.tone} />
              <AppText role="alert" variant="secondary" weight="medium" className="shrink">
                {toast.message}
              </AppText>
            </View>
          </Animated.View>
        )}
      </View>
    </ToastContext>
  );
}

/** A sheet covers toasts: report an error inside one with `InlineAlert`. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (showToast === null) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}
