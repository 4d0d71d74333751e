import { useState } from 'react';

import { useConversationMembers } from '@/domains/messaging/hooks/use-conversation-members.hook';
import type { MentionQuery } from '@/domains/messaging/mention.rules';
import { useSession } from '@/domains/session/session.provider';
import type { User } from '@/infrastructure/api/api.generated';
import { matchesQuery } from '@/infrastructure/text/text-match.utils';

const MAX_SUGGESTION_COUNT = 5;

interface MentionSuggestions {
  users: User[];
  /** The suggestion that Enter selects. */
  activeUser: User | undefined;
  moveActiveIndex: (offset: number) => void;
  /** Hides the suggestions until the query changes. */
  dismissSuggestions: () => void;
}

/** Suggests the other active members of a group whose name matches the mention being typed. */
export function useMentionSuggestions(
  conversationId: string,
  mentionQuery: MentionQuery | null,
): MentionSuggestions {
  const ownUserId = useSession().user.id;
  const query = mentionQuery?.query;
  const members = useConversationMembers(conversationId, query !== undefined).data ?? [];
  const [selection, setSelection] = useState({ query, index: 0, isDismissed: false });
  if (selection.query !== query) setSelection({ query, index: 0, isDismissed: false });

  const users = members
    .map((member) => member.user)
    .filter(
      (user) =>
        query !== undefined &&
        !selection.isDismissed &&
        user.active &&
        user.id !== ownUserId &&
        matchesQuery(user.displayName, query),
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  return {
    users,
    activeUser: users[selection.index],
    moveActiveIndex: (offset) =>
      setSelection({ ...selection, index: (selection.index + offset + users.length) % users.length }),
    dismissSuggestions: () => setSelection({ ...selection, isDismissed: true }),
  };
}
