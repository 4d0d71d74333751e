import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { useSession } from '@/domains/session/session.provider';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { type Language, LANGUAGE_CODES, LANGUAGES } from '@/infrastructure/i18n/language.catalog';
import { useLanguage } from '@/infrastructure/i18n/language.provider';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import { matchesQuery } from '@/infrastructure/text/text-match.utils';

import { Footnote } from '../components/footnote';
import { SettingsPage } from '../components/settings-page';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const { language, setLanguage } = useLanguage();
  const [query, setQuery] = useState('');

  const selection = useAction(async (code: Language) => {
    await setLanguage(code);
    // The server needs the language only for mails, so the interface changes even while offline.
    api.patch('/auth/me', { body: { language: code } }).catch(logBackgroundError);
  });
  const matchingCodes = LANGUAGE_CODES.filter((code) =>
    matchesQuery(`${LANGUAGES[code].nativeName} ${LANGUAGES[code].englishName}`, query),
  );

  return (
    <SettingsPage title={t('settings.language.title')}>
      <ListGroup>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('settings.language.search')}
          className="m-3"
        />
        {matchingCodes.length === 0 ? (
          <EmptyState
            icon="language"
            title={t('settings.language.noMatch')}
            description={t('settings.language.noMatchHelp')}
          />
        ) : (
          <View role="radiogroup" aria-label={t('settings.language.title')}>
            <ListGroup>
              {matchingCodes.map((code) => (
                <ListRow
                  key={code}
                  label={LANGUAGES[code].nativeName}
                  description={LANGUAGES[code].englishName}
                  isChecked={code === language}
                  onPress={() => selection.run(code)}
                />
              ))}
            </ListGroup>
          </View>
        )}
      </ListGroup>
      <Footnote text={t('settings.language.footnote')} />
    </SettingsPage>
  );
}
