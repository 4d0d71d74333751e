import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { ModalWindow } from '@/components/ui/modal-window';

interface FullScreenModalProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of the viewer and the camera: dark in both themes, and open while mounted. */
export function FullScreenModal({
  title,
  subtitle,
  actions,
  onClose,
  children,
}: FullScreenModalProps): ReactElement {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <ModalWindow title={title} isOpaque onDismiss={onClose}>
      <StatusBar style="light" />
      <View
        className="flex-1"
        style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
      >
        <View className="min-h-14 flex-row items-center gap-1 px-2">
          <IconButton icon="close" iconColor="on-primary" label={t('common.close')} onPress={onClose} />
          <View className="flex-1">
            <AppText role="heading" weight="semibold" color="on-primary" numberOfLines={1}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="caption" color="on-primary-muted" numberOfLines={1}>
                {subtitle}
              </AppText>
            )}
          </View>
          {actions}
        </View>
        {children}
      </View>
    </ModalWindow>
  );
}
