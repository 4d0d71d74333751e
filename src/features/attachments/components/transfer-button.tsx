import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import type { DownloadState } from '@/infrastructure/files/use-download.hook';
import { useTheme } from '@/theme/theme.provider';

const CENTER_PX = 22;
const RADIUS_PX = 18;
const CIRCUMFERENCE_PX = 2 * Math.PI * RADIUS_PX;
const RING_PROPS = { cx: CENTER_PX, cy: CENTER_PX, r: RADIUS_PX, fill: 'none', strokeWidth: 2.5 };
/** Shows a transfer that is waiting as a dot. */
const MIN_VISIBLE_FRACTION = 0.02;

export interface Transfer {
  /** From 0 to 1. */
  fraction: number;
  cancelLabel: string;
  onCancel: () => void;
}

export function describeDownload(t: TFunction, { progress, cancel }: DownloadState): Transfer | null {
  if (progress === null) return null;
  const fraction = progress.totalBytes ? progress.transferredBytes / progress.totalBytes : 0;
  return { fraction, cancelLabel: t('attachments.cancelDownload'), onCancel: cancel };
}

/** A progress ring around the button that cancels an upload or a download. */
export function TransferButton({ fraction, cancelLabel, onCancel }: Transfer): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="h-11 w-11 rounded-full bg-scrim/60">
      <View
        role="progressbar"
        aria-label={t('attachments.progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
      >
        <Svg width={2 * CENTER_PX} height={2 * CENTER_PX}>
          <Circle {...RING_PROPS} stroke={colors['on-primary']} strokeOpacity={0.3} />
          <Circle
            {...RING_PROPS}
            stroke={colors['on-primary']}
            strokeLinecap="round"
            strokeDasharray={[Math.max(fraction, MIN_VISIBLE_FRACTION) * CIRCUMFERENCE_PX, CIRCUMFERENCE_PX]}
            transform={`rotate(-90 ${CENTER_PX} ${CENTER_PX})`}
          />
        </Svg>
      </View>
      <Pressable
        role="button"
        aria-label={cancelLabel}
        onPress={onCancel}
        className="absolute inset-0 items-center justify-center rounded-full active:opacity-60"
      >
        <Icon name="close" size={20} color="on-primary" />
      </Pressable>
    </View>
  );
}
