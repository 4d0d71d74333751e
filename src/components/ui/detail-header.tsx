import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

interface DetailHeaderProps {
  /** A text, or an element that replaces it. */
  title: string | ReactElement;
  /** Undefined hides the back button, as when the list is visible beside this screen. */
  onBack?: () => void;
  actions?: ReactNode;
}

/** The bar at the top of a screen that opens from a list. */
export function DetailHeader({ title, onBack, actions }: DetailHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className={clsx(
        'min-h-14 flex-row items-center border-b border-divider pe-2 medium:min-h-16',
        onBack === undefined && 'ps-4',
      )}
    >
      {onBack !== undefined && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      <View className="flex-1 py-1">
        {typeof title === 'string' ? (
          <AppText role="heading" variant="subtitle" numberOfLines={2}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}
