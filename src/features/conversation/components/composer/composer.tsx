import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { adjustMentions, findMentionQuery, insertMention } from '@/domains/messaging/mention.rules';
import type { Conversation, User } from '@/infrastructure/api/api.generated';
import { useTheme } from '@/theme/theme.provider';

import { type ComposerState, useComposer } from '../../hooks/use-composer.hook';
import { useMentionSuggestions } from '../../hooks/use-mention-suggestions.hook';
import { ComposerContextBar } from './composer-context-bar';
import { ComposerInput } from './composer-input';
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
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const composer = useComposer(conversation.id, onSent);
  const { text } = composer;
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
    composer.setText({ body, mentions: adjustMentions(text.body, body, text.mentions) });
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
      <View className="flex-row items-end gap-2 px-3 py-2.5">
        <ComposerInput
          ref={inputRef}
          aria-label={t('conversation.composer.placeholder')}
          placeholder={t('conversation.composer.placeholder')}
          placeholderTextColor={colors['foreground-muted']}
          value={text.body}
          onChangeText={changeBody}
          selection={cursor.isControlled ? { start: cursor.index, end: cursor.index } : undefined}
          onSelectionChange={(event) =>
            setCursor({ index: event.nativeEvent.selection.end, isControlled: false })
          }
          keyCommands={keyCommands}
          className="max-h-36 min-h-11 min-w-0 flex-1 rounded-xl bg-input-background px-4 py-[11px] font-regular text-body text-foreground"
        />
        <IconButton
          variant="primary"
          icon={composer.editedMessage === null ? 'arrow-up' : 'checkmark'}
          iconSize={22}
          label={composer.editedMessage === null ? t('conversation.composer.send') : t('common.save')}
          isDisabled={!composer.canSubmit}
          onPress={() => {
            composer.submitText();
            focusInput();
          }}
        />
      </View>
    </View>
  );
}
