import { IntegrityJobs } from '../src/archive/integrity/integrity-jobs.js';
import { directChatScripts } from './sample-conversations/direct-chats.script.js';
import { groupChatScripts } from './sample-conversations/group-chats.script.js';
import { projectAtlasScript } from './sample-conversations/project-atlas.script.js';
import { runScript, type SeedContext } from './sample-conversations/script-runner.js';

export const SAMPLE_SCRIPTS = [projectAtlasScript, ...groupChatScripts, ...directChatScripts];

/** Creates three months of conversations that end at the clock's time, and restores that time. */
export async function seedSampleConversations(seed: SeedContext): Promise<void> {
  const now = seed.clock.now();
  for (const script of SAMPLE_SCRIPTS) {
    await runScript(seed, script, now);
  }
  seed.clock.set(now);
  await seed.app.get(IntegrityJobs).checkArchive();
}
