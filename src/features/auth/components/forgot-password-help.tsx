import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { InlineAlert } from '@/components/ui/inline-alert';

export function ForgotPasswordHelp(): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="-mt-2">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-11 justify-center self-start hover:opacity-80 active:opacity-60"
      >
        <AppText variant="secondary" weight="semibold" color="accent">
          {t('auth.signIn.forgotPassword')}
        </AppText>
      </Pressable>
      {isExpanded && <InlineAlert tone="accent" message={t('auth.signIn.forgotPasswordHelp')} />}
    </View>
  );
}
