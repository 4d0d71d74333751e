import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { DetailHeader } from '@/components/ui/detail-header';
import { Screen } from '@/components/ui/screen';
import { ContactDetails } from '@/domains/directory/components/contact-details';
import { ContactSummary } from '@/domains/directory/components/contact-summary';
import { MissingUser } from '@/domains/directory/components/missing-user';
import { useUserLookup } from '@/domains/directory/use-user-lookup.hook';
import { hasMemberRole } from '@/domains/directory/user.utils';
import { useSession } from '@/domains/session/session.provider';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';

import { ContactActions } from '../components/contact-actions';

export function ContactProfileScreen({ route }: StaticScreenProps<{ userId: string }>): ReactElement {
  const { t } = useTranslation();
  const goBack = useBackAction();
  const { user: ownUser } = useSession();
  const lookup = useUserLookup(route.params.userId);
  const { user } = lookup;

  return (
    <Screen background="surface">
      <DetailHeader title={t('contacts.profile')} onBack={goBack} />
      {user === undefined ? (
        <MissingUser lookup={lookup} />
      ) : (
        <ScrollView contentContainerClassName="w-full max-w-content gap-4 self-center p-4">
          <ContactSummary user={user} />
          {user.active && user.id !== ownUser.id && hasMemberRole(ownUser) && <ContactActions user={user} />}
          <ContactDetails user={user} />
        </ScrollView>
      )}
    </Screen>
  );
}
