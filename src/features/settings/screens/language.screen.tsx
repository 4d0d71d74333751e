import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { SearchField } from '@/components/ui/search-field';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { useLanguage } from '@/infrastructure/i18n/language.provider';
import { LanguageOptions } from '@/infrastructure/i18n/picker/language-options';

import { Footnote } from '../components/footnote';
import { SettingsPage } from '../components/settings-page';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguage();
  const [query, setQuery] = useState('');
  const selection = useAction(setLanguage);

  return (
    <SettingsPage title={t('settings.language.title')}>
      <Footnote text={t('settings.language.footnote')} />
      <ListGroup>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('settings.language.search')}
          className="m-3"
        />
        <LanguageOptions
          label={t('settings.language.title')}
          query={query}
          selectedLanguage={language}
          onSelect={selection.run}
        />
      </ListGroup>
    </SettingsPage>
  );
}
