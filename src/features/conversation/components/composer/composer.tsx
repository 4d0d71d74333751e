import { memo, type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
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
import { useTextSelection } from '../../hooks/use-text-selection.hook';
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
  const { selection, isControlled, moveCursor, recordSelection } = useTextSelection(
    composer.editedMessage?.id,
    text.body.length,
  );
  const mentionQuery = isGroup ? findMentionQuery(text.body, selection.end, text.mentions) : null;
  const {
    users: suggestedUsers,
    activeUser,
    moveActiveIndex,
    dismissSuggestions,
  } = useMentionSuggestions(conversationId, mentionQuery);

  function focusInput(cursorIndex?: number): void {
    if (cursorIndex !== undefined) moveCursor(cursorIndex);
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
    focusInput();
  }

  useImperativeHandle(ref, () => ({
    startReply: (message) => {
      composer.startReply(message);
      focusInput();
    },
    startEdit,
  }));

  function changeBody(body: string): void {
    recordSelection();
    composer.setBody(body);
  }

  function insertEmoji(emoji: string): void {
    const textBeforeCursor = text.body.slice(0, selection.start) + emoji;
    composer.setBody(textBeforeCursor + text.body.slice(selection.end));
    moveCursor(textBeforeCursor.length);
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
        <AttachButton
          conversationId={conversationId}
          isHidden={isEditing}
          renderCaptionRow={(onSubmit) => <CaptionRow caption={composer.caption} onSubmit={onSubmit} />}
          onSend={sendFiles.run}
        />
        <ComposerField
          ref={inputRef}
          label={t('conversation.composer.placeholder')}
          value={text.body}
          onChangeText={changeBody}
          selection={isControlled ? selection : undefined}
          onSelectionChange={(event) => recordSelection(event.nativeEvent.selection)}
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
