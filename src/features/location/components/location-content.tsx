import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { StaticMap } from '@/domains/maps/components/static-map';

import { type SharedLocation, useOpenLocation } from '../hooks/use-opened-location.hook';

const PREVIEW_SIZE = { width: 260, height: 140 };

interface LocationContentProps extends SharedLocation {
  isOwn: boolean;
  /** The time and the delivery state. */
  footer: ReactNode;
}

/** The content of a location's bubble. */
export function LocationContent({ lat, lng, placeLabel, isOwn, footer }: LocationContentProps): ReactElement {
  const { t } = useTranslation();
  const openLocation = useOpenLocation();
  const label = placeLabel ?? t('location.title');

  return (
    <View className="max-w-full" style={{ width: PREVIEW_SIZE.width }}>
      <Pressable
        role="button"
        aria-label={t('location.openMap', { label })}
        onPress={() => openLocation({ lat, lng, placeLabel })}
        className="overflow-hidden rounded-b-xs rounded-t-[13px] hover:opacity-95 active:opacity-80"
      >
        <StaticMap pin={{ lat, lng }} size={PREVIEW_SIZE} />
      </Pressable>
      <View className="flex-row items-end gap-2 px-[9px] pb-[5px] pt-2">
        <AppText
          variant="secondary"
          weight="semibold"
          color={isOwn ? 'on-primary' : 'foreground'}
          numberOfLines={3}
          className="flex-1"
        >
          {label}
        </AppText>
        {footer}
      </View>
    </View>
  );
}
