import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Language } from '@/infrastructure/i18n/language.catalog';
import { useLanguage } from '@/infrastructure/i18n/language.provider';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import { SerialQueue } from '@/infrastructure/storage/serial.queue';

import type { Session } from '../session.types';

const CACHE_KEY = 'reported-language';

/** A device reports each language once, so that two devices in different languages do not keep overwriting it. */
async function reportLanguage({ api, cache, user }: Session, language: Language): Promise<void> {
  const reportedLanguage = await cache.get<Language>(CACHE_KEY);
  if (reportedLanguage === language) return;
  const isKnownToServer = reportedLanguage === null && user.language === language;
  if (!isKnownToServer) await api.patch('/auth/me', { body: { language } });
  await cache.set(CACHE_KEY, language);
}

/** Tells the server the language for mails and push, after a sign-in or a change, as soon as it is connected. */
export function LanguageSync({ session }: { session: Session }): null {
  const { language } = useLanguage();
  const isConnected = useStore(session.realtime.status, (status) => status === 'connected');
  const [queue] = useState(() => new SerialQueue());

  useEffect(() => {
    if (isConnected) queue.enqueue(() => reportLanguage(session, language)).catch(logBackgroundError);
  }, [queue, session, language, isConnected]);

  return null;
}
