import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/ui/logo';
import { UserAvatar } from '@/domains/directory/components/user-avatar';
import { useSession } from '@/domains/session/session.provider';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';

import { TabButtons, type TabSelectionProps } from './tab-buttons';

export function NavigationRail(props: TabSelectionProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { user } = useSession();
  const openDetail = useOpenDetail();

  return (
    <View
      role="navigation"
      className="w-rail border-divider bg-surface"
      style={{ borderEndWidth: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerClassName="grow items-center gap-5 py-3"
      >
        <Logo size={40} />
        <TabButtons direction="column" {...props} />
        <Pressable
          role="button"
          aria-label={t('navigation.ownProfile')}
          onPress={() => openDetail('Settings', 'ContactProfile', { userId: user.id })}
          className="mt-auto rounded-full p-1 hover:opacity-80 active:opacity-60"
        >
          <UserAvatar user={user} size={36} hasPresence />
        </Pressable>
      </ScrollView>
    </View>
  );
}
