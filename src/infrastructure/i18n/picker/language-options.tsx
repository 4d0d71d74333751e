import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { matchesQuery } from '@/infrastructure/text/text-match.utils';

import { type Language, LANGUAGE_CODES, LANGUAGES } from '../language.catalog';
import { LanguageNameFonts } from './language-name-fonts';

interface LanguageOptionsProps {
  label: string;
  query: string;
  selectedLanguage: Language;
  onSelect: (language: Language) => void;
}

/** A radio group of the languages whose own or English name matches `query`. */
export function LanguageOptions({
  label,
  query,
  selectedLanguage,
  onSelect,
}: LanguageOptionsProps): ReactElement {
  const { t } = useTranslation();
  // `initialLanguage` stays first after a selection, so that the rows keep their order.
  const [initialLanguage] = useState(selectedLanguage);
  const matchingCodes = [...new Set([initialLanguage, ...LANGUAGE_CODES])].filter((code) =>
    matchesQuery(`${LANGUAGES[code].nativeName} ${LANGUAGES[code].englishName}`, query),
  );

  if (matchingCodes.length === 0) {
    return (
      <EmptyState
        icon="language"
        title={t('settings.language.noMatch')}
        description={t('settings.language.noMatchHelp')}
      />
    );
  }
  return (
    <LanguageNameFonts>
      <View role="radiogroup" aria-label={label}>
        <ListGroup>
          {matchingCodes.map((code) => (
            <ListRow
              key={code}
              label={LANGUAGES[code].nativeName}
              description={LANGUAGES[code].englishName}
              isChecked={code === selectedLanguage}
              onPress={() => onSelect(code)}
            />
          ))}
        </ListGroup>
      </View>
    </LanguageNameFonts>
  );
}
