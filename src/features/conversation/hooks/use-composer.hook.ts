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

export interface TextFieldState {
  text: MentionText;
  /** Negative when the text is too long. */
  remainingLength: number;
  setText: (text: MentionText) => void;
  /** Moves the mentions along with the change. */
  setBody: (body: string) => void;
}

/** Its own text is the edit in progress, else the draft. */
export interface ComposerState extends TextFieldState {
  /** Always the draft, because a failed edit can reopen while a file is previewed. */
  caption: TextFieldState;
  quote: Quote | null;
  editedMessage: Message | null;
  canSubmit: boolean;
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

function createFieldState(text: MentionText, setText: (text: MentionText) => void): TextFieldState {
  return {
    text,
    remainingLength: MAX_MESSAGE_LENGTH - countCodePoints(text.body.trim()),
    setText,
    setBody: (body) => setText({ body, mentions: adjustMentions(text.body, body, text.mentions) }),
  };
}

export function useComposer(conversationId: string, onSent: () => void): ComposerState {
  const { edits, outbox, store, typing } = useMessaging();
  const { appActivity } = useDependencies();
  const [draft, setDraft] = useDraftState(conversationId);
  const edit = useMessagingState((state) => getOpenEdit(state, conversationId));

  const draftField = createFieldState(draft, ({ body, mentions }) => {
    // Touches on a phone's keyboard never reach the root view, which records all other activity.
    appActivity.recordInteraction();
    setDraft({ ...draft, body, mentions });
    if (body !== '') typing.reportTyping(conversationId);
  });
  const editField =
    edit &&
    createFieldState(edit, ({ body, mentions }) => {
      appActivity.recordInteraction();
      edits.setOpenEdit({ ...edit, body, mentions });
    });
  const field = editField ?? draftField;
  const canSubmit = field.text.body.trim() !== '' && field.remainingLength >= 0;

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
    ...field,
    caption: draftField,
    quote: draft.quote,
    editedMessage: edit?.message ?? null,
    canSubmit,
    startReply,
    startEdit: (message) => edits.startEdit(message),
    findEditableMessage: () => edits.findEditableMessage(conversationId),
    cancelContext: () =>
      edit === null ? setDraft({ ...draft, quote: null }) : edits.closeEdit(conversationId),
    submitText,
    sendFiles,
  };
}
