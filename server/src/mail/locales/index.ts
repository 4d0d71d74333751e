import ar from './ar.json' with { type: 'json' };
import de from './de.json' with { type: 'json' };
import en from './en.json' with { type: 'json' };

export const TRANSLATIONS: Record<string, typeof en> = { ar, de, en };
