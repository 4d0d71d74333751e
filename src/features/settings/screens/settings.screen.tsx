import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { TitleHeader } from '@/components/ui/title-header';
import { hasMemberRole } from '@/domains/directory/user.utils';
import { useSession } from '@/domains/session/session.provider';
import { NotificationsRow } from '@/features/notifications/components/notifications-row';
import { LinkedAccountsRow } from '@/features/plugins/components/links/linked-accounts-row';
import { LANGUAGES } from '@/infrastructure/i18n/language.catalog';
import { useLanguage } from '@/infrastructure/i18n/language.provider';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';
import { useSelectedRouteName } from '@/infrastructure/navigation/use-selected-route.hook';

import { useAppearance } from '../appearance.provider';
import { ProfileCard } from '../components/profile-card';
import { RolePages } from '../components/role-pages';
import { useSignOut } from '../hooks/use-sign-out.hook';

type LinkProps = Pick<ComponentProps<typeof ListRow>, 'hasChevron' | 'isSelected' | 'onPress'>;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { appearance } = useAppearance();
  const openDetail = useOpenDetail();
  const selectedRouteName = useSelectedRouteName();
  const signOut = useSignOut();
  const isMember = hasMemberRole(useSession().user);

  function getLinkProps(routeName: 'Language' | 'Appearance' | 'Security'): LinkProps {
    return {
      hasChevron: true,
      isSelected: routeName === selectedRouteName,
      onPress: () => openDetail('Settings', routeName),
    };
  }

  return (
    <Screen background="surface" hasBottomInset={false}>
      <TitleHeader title={t('settings.title')} />
      <ScrollView contentContainerClassName="gap-4 px-4 pb-6">
        <ProfileCard />
        <ListGroup>
          <ListRow
            icon="language"
            label={t('settings.language.title')}
            value={LANGUAGES[language].nativeName}
            {...getLinkProps('Language')}
          />
          {isMember && <NotificationsRow />}
          <ListRow
            icon="contrast"
            label={t('settings.appearance.title')}
            value={t(`settings.appearance.${appearance}`)}
            {...getLinkProps('Appearance')}
          />
          {isMember && <LinkedAccountsRow />}
          <ListRow icon="key" label={t('settings.security.title')} {...getLinkProps('Security')} />
        </ListGroup>
        <RolePages />
        <ListGroup>
          <ListRow
            icon="log-out-outline"
            label={t('settings.signOut.label')}
            isDestructive
            onPress={() => signOut.run()}
          />
        </ListGroup>
      </ScrollView>
    </Screen>
  );
}
