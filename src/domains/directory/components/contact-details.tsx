import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { User } from '@/infrastructure/api/api.generated';
import { useCopyText } from '@/infrastructure/feedback/use-copy-text.hook';

export function ContactDetails({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { extension } = user;
  const copyIcon = <Icon name="copy-outline" size={18} label={t('ui.copy')} />;
  return (
    <ListGroup>
      {extension !== null && (
        <ListRow
          icon="keypad"
          label={t('contacts.extension')}
          description={extension}
          accessory={copyIcon}
          onPress={() => copyText(extension)}
        />
      )}
      <ListRow
        icon="mail"
        label={t('contacts.email')}
        description={user.email}
        accessory={copyIcon}
        onPress={() => copyText(user.email)}
      />
    </ListGroup>
  );
}
