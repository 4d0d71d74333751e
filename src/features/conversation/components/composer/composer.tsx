import { memo, type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import type { AttachableFile } from '@/domains/messaging/attachments/attachment.rules';
import { findMentionQuery, insertMention } from '@/domains/messaging/mention.rules';
import { AttachButton } from '@/features/attachments/components/attach/attach-button';
import { VoiceRecorderRow } from '@/features/voice/components/voice-recorder-row';
import type { Message, User } from '@/infrastructure/api/api.generated';
import { hasHoverPointer } from '@/infrastructure/feedback/pointer';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { useBreakpoint } from '@/theme/use-breakpoint.hook';

import { type ComposerState, useComposer } from '../../hooks/use-composer.hook';
import { useMentionSuggestions } from '../../hooks/use-mention-suggestions.hook';
import { CaptionRow } from './caption-row';
import { ComposerContextBar } from './composer-context-bar';
import { ComposerField } from './composer-field';
import type { KeyCommands } from './composer-input.types';
import { InsertEmojiButton } from './insert-emoji-button';
import { LengthCounter } from './length-counter';
import { MentionPicker } from './mention-picker';

export type ComposerHandle = Pick<ComposerState, 'startReply' | 'startEdit'>;

interface ComposerProps {
  ref: Ref<ComposerHandle>;
  conversationId: string;
  isGroup: boolean;
  onSent: () => void;
}

export const Composer = memo(function Composer({
  ref,
  conversationId,
  isGroup,
  onSent,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useBreakpoint('medium');
  const inputRef = useRef<TextInput>(null);
  const composer = useComposer(conversationId, onSent);
  const { text } = composer;
  const isEditing = composer.editedMessage !== null;
  const isEmpty = text.body === '' && !isEditing;
  // The input controls its own selection, except directly after the composer has moved the cursor.
  const [cursor, setCursor] = useState({ index: text.body.length, isControlled: true });
  const mentionQuery = isGroup ? findMentionQuery(text.body, cursor.index, text.mentions) : null;
  const {
    users: suggestedUsers,
    activeUser,
    moveActiveIndex,
    dismissSuggestions,
  } = useMentionSuggestions(conversationId, mentionQuery);

  function focusInput(cursorIndex?: number): void {
    if (cursorIndex !== undefined) setCursor({ index: cursorIndex, isControlled: true });
    inputRef.current?.focus();
  }

  /** On a touch screen, the focus would open the keyboard. */
  function focusInputOnDesktop(): void {
    if (hasHoverPointer()) focusInput();
  }

  const sendFiles = useAction(async (files: AttachableFile[]) => {
    await composer.sendFiles(files);
    focusInputOnDesktop();
  });

  function startEdit(message: Message | undefined): void {
    if (message === undefined) return;
    composer.startEdit(message);
    focusInput(message.body?.length);
  }

  useImperativeHandle(ref, () => ({
    startReply: (message) => {
      composer.startReply(message);
      focusInput();
    },
    startEdit,
  }));

  function changeBody(body: string): void {
    setCursor({ ...cursor, isControlled: false });
    composer.setBody(body);
  }

  function insertEmoji(emoji: string): void {
    const textThroughEmoji = text.body.slice(0, cursor.index) + emoji;
    composer.setBody(textThroughEmoji + text.body.slice(cursor.index));
    setCursor({ index: textThroughEmoji.length, isControlled: true });
  }

  function selectMention(user: User): void {
    if (mentionQuery === null) return;
    const insertion = insertMention(text, mentionQuery, user);
    composer.setText(insertion);
    focusInput(insertion.cursorIndex);
  }

  const keyCommands: KeyCommands =
    activeUser === undefined
      ? {
          Enter: composer.submitText,
          Escape: composer.cancelContext,
          ArrowUp: isEmpty ? () => startEdit(composer.findEditableMessage()) : undefined,
        }
      : {
          Enter: () => selectMention(activeUser),
          Tab: () => selectMention(activeUser),
          Escape: dismissSuggestions,
          ArrowUp: () => moveActiveIndex(-1),
          ArrowDown: () => moveActiveIndex(1),
        };

  return (
    <View className="shrink border-t border-divider">
      {activeUser !== undefined && (
        <MentionPicker users={suggestedUsers} activeUser={activeUser} onSelect={selectMention} />
      )}
      <ComposerContextBar composer={composer} />
      <LengthCounter remainingLength={composer.remainingLength} />
      <VoiceRecorderRow
        conversationId={conversationId}
        canRecord={isEmpty}
        onSend={(file) => composer.sendFiles([file])}
      >
        {!isEditing && (
          <AttachButton
            conversationId={conversationId}
            renderCaptionRow={(onSubmit) => <CaptionRow composer={composer} onSubmit={onSubmit} />}
            onSend={sendFiles.run}
          />
        )}
        <ComposerField
          ref={inputRef}
          label={t('conversation.composer.placeholder')}
          value={text.body}
          onChangeText={changeBody}
          selection={cursor.isControlled ? { start: cursor.index, end: cursor.index } : undefined}
          onSelectionChange={(event) =>
            setCursor({ index: event.nativeEvent.selection.end, isControlled: false })
          }
          keyCommands={keyCommands}
        />
        {/* A phone's keyboard has its own emoji. */}
        {isWide && <InsertEmojiButton onSelect={insertEmoji} onOpen={focusInputOnDesktop} />}
        {!isEmpty && (
          <IconButton
            variant="primary"
            icon={isEditing ? 'checkmark' : 'arrow-up'}
            iconSize={22}
            label={isEditing ? t('common.save') : t('conversation.composer.send')}
            isDisabled={!composer.canSubmit}
            onPress={() => {
              composer.submitText();
              focusInput();
            }}
          />
        )}
      </VoiceRecorderRow>
    </View>
  );
});
