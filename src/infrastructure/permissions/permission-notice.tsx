import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

interface PermissionNoticeProps {
  /** Says which access is off and what that prevents. */
  message: string;
  shape?: 'card' | 'banner';
  onDismiss?: () => void;
}

/** Explains a denied permission: with a link to a phone's settings, or with directions in a browser. */
export function PermissionNotice({
  message,
  shape = 'card',
  onDismiss,
}: PermissionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useDependencies().permissions;
  return (
    <View className={clsx('bg-warning-tint', shape === 'card' && 'rounded-md')}>
      <InlineAlert
        tone="warning"
        shape={shape}
        message={openSettings ? message : t('permissions.browserDirections', { message })}
        action={
          onDismiss && (
            <IconButton
              icon="close"
              iconSize={20}
              iconColor="warning"
              label={t('ui.dismiss')}
              onPress={onDismiss}
            />
          )
        }
      />
      {openSettings && (
        <View className={clsx('-mt-3 items-start', shape === 'card' ? 'ps-[38px]' : 'ps-[42px]')}>
          <SettingsLink openSettings={openSettings} />
        </View>
      )}
    </View>
  );
}

function SettingsLink({ openSettings }: { openSettings: () => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const openAction = useAction(openSettings);
  return (
    <Pressable
      role="link"
      onPress={() => openAction.run()}
      className="min-h-11 justify-center pe-4 active:opacity-60"
    >
      <AppText variant="secondary" weight="semibold" color="warning" className="underline">
        {t('permissions.openSettings')}
      </AppText>
    </Pressable>
  );
}
