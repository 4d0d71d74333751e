import type { AttachableFile } from '@/domains/messaging/attachments/attachment.rules';
import { mergeDrafts } from '@/domains/messaging/drafts/draft.rules';
import { useMessagingState } from '@/domains/messaging/hooks/use-messaging-state.hook';
import { adjustMentions, type MentionText, trimBody } from '@/domains/messaging/mention.rules';
import { createQuote, MAX_MESSAGE_LENGTH } from '@/domains/messaging/message.rules';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import { getOpenEdit, getStoredMessage } from '@/domains/messaging/messaging.selectors';
import type { Draft, MessageEdit } from '@/domains/messaging/messaging.store';
import type { Message, Quote } from '@/infrastructure/api/api.generated';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { countCodePoints } from '@/infrastructure/text/code-point.utils';

import { EMPTY_DRAFT, useDraftState } from './use-draft-state.hook';

export interface ComposerState {
  /** The edit in progress, else the draft. */
  text: MentionText;
  quote: Quote | null;
  editedMessage: Message | null;
  /** Negative when the text is too long. */
  remainingLength: number;
  canSubmit: boolean;
  setText: (text: MentionText) => void;
  /** Moves the mentions along with the change. */
  setBody: (body: string) => void;
  startReply: (message: Message) => void;
  startEdit: (message: Message) => void;
  /** Returns the latest loaded message that the user can still edit. */
  findEditableMessage: () => Message | undefined;
  /** Ends the edit, which brings the draft back, or else removes the quote. */
  cancelContext: () => void;
  submitText: () => void;
  /** Sends one message for each file. The first takes the draft as its caption and quote. */
  sendFiles: (files: AttachableFile[]) => Promise<void>;
}

export function useComposer(conversationId: string, onSent: () => void): ComposerState {
  const { edits, outbox, store, typing } = useMessaging();
  const { appActivity } = useDependencies();
  const [draft, setDraft] = useDraftState(conversationId);
  const edit = useMessagingState((state) => getOpenEdit(state, conversationId));
  const text = edit ?? draft;
  const trimmedText = trimBody(text);
  const remainingLength = MAX_MESSAGE_LENGTH - countCodePoints(trimmedText.body);

  /** Restores `sentDraft` when the outbox cannot store it. */
  async function enqueueDraft(sentDraft: Draft, file?: AttachableFile): Promise<void> {
    const message = { conversationId, ...trimBody(sentDraft), quote: sentDraft.quote };
    try {
      await (file ? outbox.enqueueFile({ ...message, file }) : outbox.enqueueMessage(message));
    } catch (error) {
      setDraft((laterDraft) => mergeDrafts(sentDraft, laterDraft));
      throw error;
    }
    onSent();
  }

  const sendText = useAction(enqueueDraft);
  const saveEdit = useAction((savedEdit: MessageEdit) => edits.saveEdit(savedEdit));

  const canSubmit = trimmedText.body !== '' && remainingLength >= 0;

  function setText({ body, mentions }: MentionText): void {
    // Touches on a phone's keyboard never reach the root view, which records all other activity.
    appActivity.recordInteraction();
    if (edit !== null) {
      edits.setOpenEdit({ ...edit, body, mentions });
      return;
    }
    setDraft({ ...draft, body, mentions });
    if (body !== '') typing.reportTyping(conversationId);
  }

  function startReply(message: Message): void {
    edits.closeEdit(conversationId);
    // `message` can include an edit that the server may still refuse.
    setDraft({ ...draft, quote: createQuote(getStoredMessage(store.getState(), message)) });
  }

  function submitText(): void {
    if (!canSubmit) return;
    if (edit !== null) {
      saveEdit.run(edit);
      return;
    }
    // Cleared before the outbox has stored it, so that text typed meanwhile starts the next message.
    setDraft(EMPTY_DRAFT);
    sendText.run(draft);
  }

  async function sendFiles(files: AttachableFile[]): Promise<void> {
    setDraft(EMPTY_DRAFT);
    for (const [index, file] of files.entries()) await enqueueDraft(index === 0 ? draft : EMPTY_DRAFT, file);
  }

  return {
    text,
    quote: draft.quote,
    editedMessage: edit?.message ?? null,
    remainingLength,
    canSubmit,
    setText,
    setBody: (body) => setText({ body, mentions: adjustMentions(text.body, body, text.mentions) }),
    startReply,
    startEdit: (message) => edits.startEdit(message),
    findEditableMessage: () => edits.findEditableMessage(conversationId),
    cancelContext: () =>
      edit === null ? setDraft({ ...draft, quote: null }) : edits.closeEdit(conversationId),
    submitText,
    sendFiles,
  };
}
