import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { FieldButton } from '@/components/ui/field-button';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet/sheet';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';

import { type Language, LANGUAGES } from '../language.catalog';
import { LanguageNameFonts } from './language-name-fonts';
import { LanguageOptions } from './language-options';

interface LanguageSelectionProps {
  label: string;
  selectedValue: Language;
  onSelect: (language: Language) => void;
}

function LanguageSearch({ label, selectedValue, onSelect }: LanguageSelectionProps): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('settings.language.search')}
        className="mx-4 mb-2"
      />
      {/* The height is constant, so that the search field stays still while the matches change. */}
      <ScrollView className="h-96 shrink grow-0" keyboardShouldPersistTaps="handled">
        <LanguageOptions
          label={label}
          query={query}
          selectedLanguage={selectedValue}
          onSelect={(language) => {
            onSelect(language);
            closeSheet();
          }}
        />
      </ScrollView>
    </>
  );
}

/** A form field that opens a searchable list of the languages. */
export function LanguageField({
  hint,
  ...selectionProps
}: LanguageSelectionProps & { hint?: string }): ReactElement {
  const { label, selectedValue } = selectionProps;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="gap-1.5">
      <LanguageNameFonts>
        <FieldButton
          label={label}
          value={LANGUAGES[selectedValue].nativeName}
          onPress={() => setIsOpen(true)}
        />
      </LanguageNameFonts>
      {hint !== undefined && (
        <AppText variant="secondary" color="foreground-muted">
          {hint}
        </AppText>
      )}
      {isOpen && (
        <Sheet title={label} onClosed={() => setIsOpen(false)}>
          <LanguageSearch {...selectionProps} />
        </Sheet>
      )}
    </View>
  );
}
