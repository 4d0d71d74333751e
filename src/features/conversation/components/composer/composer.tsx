import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { findMentionQuery, insertMention } from '@/domains/messaging/mention.rules';
import { AttachButton } from '@/features/attachments/components/attach/attach-button';
import { VoiceRecorderRow } from '@/features/voice/components/voice-recorder-row';
import type { Conversation, User } from '@/infrastructure/api/api.generated';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

import { type ComposerState, useComposer } from '../../hooks/use-composer.hook';
import { useMentionSuggestions } from '../../hooks/use-mention-suggestions.hook';
import { CaptionRow } from './caption-row';
import { ComposerContextBar } from './composer-context-bar';
import { ComposerField } from './composer-field';
import type { KeyCommands } from './composer-input.types';
import { LengthCounter } from './length-counter';
import { MentionPicker } from './mention-picker';

export type ComposerHandle = Pick<ComposerState, 'startReply' | 'startEdit'>;

interface ComposerProps {
  ref: Ref<ComposerHandle>;
  conversation: Conversation;
  onSent: () => void;
}

export function Composer({ ref, conversation, onSent }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const composer = useComposer(conversation.id, onSent);
  const sendFiles = useAction(composer.sendFiles);
  const { text } = composer;
  const isEditing = composer.editedMessage !== null;
  const canRecord = text.body === '' && !isEditing;
  // The input controls its own selection, except directly after the composer has moved the cursor.
  const [cursor, setCursor] = useState({ index: text.body.length, isControlled: true });
  const mentionQuery = findMentionQuery(text.body, cursor.index, text.mentions);
  const {
    users: suggestedUsers,
    activeUser,
    moveActiveIndex,
  } = useMentionSuggestions(conversation, mentionQuery);

  function focusInput(cursorIndex?: number): void {
    if (cursorIndex !== undefined) setCursor({ index: cursorIndex, isControlled: true });
    inputRef.current?.focus();
  }

  useImperativeHandle(ref, () => ({
    startReply: (message) => {
      composer.startReply(message);
      focusInput();
    },
    startEdit: (message) => {
      composer.startEdit(message);
      focusInput(message.body?.length);
    },
  }));

  function changeBody(body: string): void {
    setCursor({ ...cursor, isControlled: false });
    composer.setBody(body);
  }

  function selectMention(user: User): void {
    if (mentionQuery === null) return;
    const insertion = insertMention(text, mentionQuery, user);
    composer.setText(insertion);
    focusInput(insertion.cursorIndex);
  }

  const keyCommands: KeyCommands =
    activeUser === undefined
      ? { Enter: composer.submitText, Escape: composer.cancelContext }
      : {
          Enter: () => selectMention(activeUser),
          Tab: () => selectMention(activeUser),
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
        conversationId={conversation.id}
        canRecord={canRecord}
        onSend={(file) => composer.sendFiles([file])}
      >
        {!isEditing && (
          <AttachButton
            conversationId={conversation.id}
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
        {!canRecord && (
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
}
