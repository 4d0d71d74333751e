import { z } from 'zod';
import { timestampSchema } from '../common/common.schemas.js';
import { membershipSchema } from '../conversations/conversations.schemas.js';
import { watermarksSchema } from '../receipts/receipts.schemas.js';

const syncEntrySchema = membershipSchema
  .omit({ userId: true, lastReadMessageId: true })
  .extend({ revision: z.int(), ...watermarksSchema.shape })
  .meta({ id: 'SyncEntry' });
export type SyncEntry = z.infer<typeof syncEntrySchema>;

export const syncStateSchema = z
  .object({ items: z.array(syncEntrySchema), serverTime: timestampSchema })
  .meta({ id: 'SyncState' });
export type SyncState = z.infer<typeof syncStateSchema>;
