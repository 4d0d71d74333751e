import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmojiButton } from './emoji-button';

/** Indexed by skin tone. */
const SKIN_TONE_SAMPLES = ['✋', '✋🏻', '✋🏼', '✋🏽', '✋🏾', '✋🏿'] as const;

interface SkinToneButtonProps {
  skinTone: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function SkinToneButton({ skinTone, isExpanded, onPress }: SkinToneButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmojiButton
      emoji={SKIN_TONE_SAMPLES[skinTone] ?? SKIN_TONE_SAMPLES[0]}
      aria-label={t('conversation.emoji.skinTone')}
      aria-expanded={isExpanded}
      onPress={onPress}
    />
  );
}

interface SkinToneOptionsProps {
  skinTone: number;
  onSelect: (skinTone: number) => void;
}

export function SkinToneOptions({ skinTone, onSelect }: SkinToneOptionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('conversation.emoji.skinTone')}
      className="flex-row justify-around border-b border-divider px-1"
    >
      {SKIN_TONE_SAMPLES.map((emoji, index) => (
        <EmojiButton
          key={emoji}
          emoji={emoji}
          role="radio"
          aria-checked={index === skinTone}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  );
}
