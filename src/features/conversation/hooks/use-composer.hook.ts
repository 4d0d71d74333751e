import { useState } from 'react';

import { type MentionText, trimBody } from '@/domains/messaging/mention.rules';
import { countCodePoints, createQuote, MAX_MESSAGE_LENGTH } from '@/domains/messaging/message.rules';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import type { Draft } from '@/domains/messaging/messaging.store';
import type { Message, Quote } from '@/infrastructure/api/api.generated';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

import { EMPTY_DRAFT, useDraftState } from './use-draft-state.hook';

interface Edit extends MentionText {
  message: Message;
}

export interface ComposerState {
  /** The edit in progress, else the draft. */
  text: MentionText;
  quote: Quote | null;
  editedMessage: Message | null;
  /** Negative when the text is too long. */
  remainingLength: number;
  canSubmit: boolean;
  setText: (text: MentionText) => void;
  startReply: (message: Message) => void;
  startEdit: (message: Message) => void;
  /** Ends the edit, which brings the draft back, or else removes the quote. */
  cancelContext: () => void;
  submitText: () => void;
}

export function useComposer(conversationId: string, onSent: () => void): ComposerState {
  const { messages, outbox, typing } = useMessaging();
  const [draft, setDraft] = useDraftState(conversationId);
  const [edit, setEdit] = useState<Edit | null>(null);
  const text = edit ?? draft;
  const trimmedText = trimBody(text);
  const remainingLength = MAX_MESSAGE_LENGTH - countCodePoints(trimmedText.body);

  const sendDraft = useAction(async (sentDraft: Draft) => {
    try {
      await outbox.enqueueMessage({
        conversationId,
        ...trimBody(sentDraft),
        quote: sentDraft.quote ?? undefined,
      });
    } catch (error) {
      setDraft((laterDraft) => ({ ...sentDraft, body: sentDraft.body + laterDraft.body }));
      throw error;
    }
    onSent();
  });

  const saveEdit = useAction(async (message: Message) => {
    if (trimmedText.body !== message.body)
      await messages.editMessage(message.id, trimmedText.body, trimmedText.mentions);
    setEdit(null);
  });

  const canSubmit = trimmedText.body !== '' && remainingLength >= 0 && !saveEdit.isRunning;

  function setText({ body, mentions }: MentionText): void {
    if (edit !== null) {
      setEdit({ ...edit, body, mentions });
      return;
    }
    setDraft({ ...draft, body, mentions });
    if (body !== '') typing.reportTyping(conversationId);
  }

  function startReply(message: Message): void {
    setEdit(null);
    setDraft({ ...draft, quote: createQuote(message) });
  }

  function submitText(): void {
    if (!canSubmit) return;
    if (edit !== null) {
      saveEdit.run(edit.message);
      return;
    }
    // Cleared before the outbox has stored it, so that text typed meanwhile starts the next message.
    setDraft(EMPTY_DRAFT);
    sendDraft.run(draft);
  }

  return {
    text,
    quote: draft.quote,
    editedMessage: edit?.message ?? null,
    remainingLength,
    canSubmit,
    setText,
    startReply,
    startEdit: (message) => setEdit({ message, body: message.body ?? '', mentions: message.mentions }),
    cancelContext: () => (edit === null ? setDraft({ ...draft, quote: null }) : setEdit(null)),
    submitText,
  };
}
