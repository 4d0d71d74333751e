import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useToast } from '@/components/ui/toast.provider';
import { isolateDirection } from '@/infrastructure/text/bidi.utils';
import type { ColorToken } from '@/theme/tokens';

interface TextLinkProps {
  text: string;
  color: ColorToken;
}

export function UrlLink({ text, color, url }: TextLinkProps & { url: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();

  function openUrl(): void {
    Linking.openURL(url).catch(() => showToast(t('conversation.linkFailed'), 'danger'));
  }

  return (
    <AppText role="link" color={color} className="underline" onPress={openUrl}>
      {isolateDirection(text)}
    </AppText>
  );
}

export function MentionLink({ text, color, userId }: TextLinkProps & { userId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <AppText
      role="link"
      weight="semibold"
      color={color}
      onPress={() => navigation.navigate('ContactProfile', { userId })}
    >
      {isolateDirection(text)}
    </AppText>
  );
}
