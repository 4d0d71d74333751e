import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './app-text';
import { BUTTON_VARIANT_STYLES } from './button';
import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isLoading?: boolean;
}

/** One of a row of equally wide actions, with its icon above its label. */
export function ActionTile({ icon, label, onPress, isLoading = false }: ActionTileProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      onPress={() => !isLoading && onPress()}
      className={clsx(
        'flex-1 items-center gap-1 rounded-md px-1 py-3',
        BUTTON_VARIANT_STYLES.tonal.className,
      )}
    >
      <View className="h-6 justify-center">
        {isLoading ? <Spinner /> : <Icon name={icon} color="accent" />}
      </View>
      <AppText
        variant="secondary"
        weight="semibold"
        color="accent"
        className="max-w-full text-center"
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
