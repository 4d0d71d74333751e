import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { PressableRow } from './pressable-row';
import { type Tone, TONE_STYLES } from './tone.styles';

interface ActionRowProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress: () => void;
}

/** An action in a list of people; its icon lines up with their avatars. */
export function ActionRow({ icon, label, tone = 'accent', onPress }: ActionRowProps): ReactElement {
  return (
    <PressableRow onPress={onPress} className="min-h-[60px] py-2">
      <View
        className={clsx(
          'h-[42px] w-[42px] items-center justify-center rounded-full',
          TONE_STYLES[tone].tintClassName,
        )}
      >
        <Icon name={icon} size={20} color={tone} />
      </View>
      <AppText weight="semibold" color={tone} className="flex-1">
        {label}
      </AppText>
    </PressableRow>
  );
}
