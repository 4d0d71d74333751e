import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { mapColors } from '@/theme/tokens';

/** The attribution or the coordinates, in a map's bottom corner. */
export function MapCaption({ text }: { text: string }): ReactElement {
  return (
    <View className="pointer-events-none absolute bottom-0 end-0 max-w-full rounded-ss-xs bg-on-primary/80 px-1">
      <AppText
        variant="caption"
        maxFontSizeMultiplier={1.3}
        className="select-none"
        style={{ color: mapColors.label, fontSize: 10 }}
      >
        {text}
      </AppText>
    </View>
  );
}
