import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SectionLabel } from '@/components/ui/section-label';
import { TitleHeader } from '@/components/ui/title-header';
import { DirectoryList } from '@/domains/directory/components/directory-list';
import { UserRow } from '@/domains/directory/components/user-row';
import { ConnectionBanner } from '@/domains/messaging/components/connection-banner';
import type { User } from '@/infrastructure/api/api.generated';
import { useLanguage } from '@/infrastructure/i18n/language.provider';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';
import { useSelectedRouteParam } from '@/infrastructure/navigation/use-selected-route.hook';
import { getIndexLetter } from '@/infrastructure/text/collation.utils';

export function ContactListScreen(): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const openDetail = useOpenDetail();
  const selectedUserId = useSelectedRouteParam('userId');
  const [query, setQuery] = useState('');

  function renderUser(user: User, previousUser: User | undefined): ReactElement {
    const indexLetter = getIndexLetter(user.displayName, language);
    const startsSection =
      previousUser === undefined || getIndexLetter(previousUser.displayName, language) !== indexLetter;
    return (
      <>
        {query.trim() === '' && startsSection && <SectionLabel label={indexLetter} />}
        <UserRow
          user={user}
          isSelected={user.id === selectedUserId}
          onPress={() => openDetail('Contacts', 'ContactProfile', { userId: user.id })}
          accessory={
            user.extension !== null && (
              <AppText variant="caption" color="foreground-muted" maxFontSizeMultiplier={1.2}>
                {t('contacts.extensionShort', { extension: user.extension })}
              </AppText>
            )
          }
        />
      </>
    );
  }

  return (
    <Screen hasBottomInset={false}>
      <TitleHeader title={t('contacts.title')} />
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('contacts.search')}
        className="mx-4 mb-1"
      />
      <ConnectionBanner offlineMessage={t('contacts.offline')} />
      <DirectoryList query={query} renderUser={renderUser} />
    </Screen>
  );
}
