import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { type Tone, TONE_STYLES } from '@/components/ui/tone.styles';
import { splitFileName } from '@/infrastructure/files/file-format.utils';

const FILE_TYPES: { extensions: string[]; icon: IconName; tone: Tone }[] = [
  { extensions: ['pdf'], icon: 'document-text', tone: 'danger' },
  { extensions: ['doc', 'docx', 'md', 'odt', 'pages', 'rtf', 'txt'], icon: 'document-text', tone: 'accent' },
  { extensions: ['csv', 'numbers', 'ods', 'xls', 'xlsm', 'xlsx'], icon: 'grid', tone: 'success' },
  { extensions: ['key', 'odp', 'ppt', 'pptx'], icon: 'easel', tone: 'warning' },
  { extensions: ['7z', 'gz', 'rar', 'tar', 'zip'], icon: 'archive', tone: 'warning' },
  { extensions: ['eml', 'msg'], icon: 'mail', tone: 'accent' },
  {
    extensions: ['gif', 'heic', 'jpeg', 'jpg', 'png', 'svg', 'tif', 'tiff', 'webp'],
    icon: 'image',
    tone: 'accent',
  },
  { extensions: ['m4v', 'mov', 'mp4', 'webm'], icon: 'videocam', tone: 'accent' },
  { extensions: ['aac', 'm4a', 'mp3', 'wav'], icon: 'volume-medium', tone: 'accent' },
];

export function FileTypeIcon({ fileName }: { fileName: string }): ReactElement {
  const { extension } = splitFileName(fileName);
  const { icon = 'document', tone = 'foreground-muted' } =
    FILE_TYPES.find((type) => type.extensions.includes(extension)) ?? {};
  return (
    <View
      className={clsx('h-11 w-11 items-center justify-center rounded-sm', TONE_STYLES[tone].tintClassName)}
    >
      <Icon name={icon} color={tone} />
    </View>
  );
}
