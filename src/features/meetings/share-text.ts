import { Share } from 'react-native';

/** Opens the system's share sheet. Null in a browser that has none. */
export const shareText: ((text: string) => Promise<unknown>) | null = (message) => Share.share({ message });
