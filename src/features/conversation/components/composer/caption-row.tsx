import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';

import type { TextFieldState } from '../../hooks/use-composer.hook';
import { ComposerField } from './composer-field';
import { LengthCounter } from './length-counter';

interface CaptionRowProps {
  caption: TextFieldState;
  onSubmit: () => void;
}

/** The caption is the conversation's draft, so closing the preview loses no text. */
export function CaptionRow({ caption, onSubmit }: CaptionRowProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const isTooLong = caption.remainingLength < 0;
  return (
    <>
      <LengthCounter remainingLength={caption.remainingLength} />
      <View className="flex-row items-end gap-2 px-4 py-2">
        <ComposerField
          ref={inputRef}
          label={t('attachments.preview.caption')}
          value={caption.text.body}
          onChangeText={caption.setBody}
          keyCommands={isTooLong ? {} : { Enter: onSubmit }}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          iconSize={22}
          label={t('conversation.composer.send')}
          isDisabled={isTooLong}
          onPress={onSubmit}
        />
      </View>
    </>
  );
}
