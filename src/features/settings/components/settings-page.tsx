import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { FormScrollView } from '@/components/form/form-scroll-view';
import { DetailHeader } from '@/components/ui/detail-header';
import { Screen } from '@/components/ui/screen';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';

/** The frame of a screen that opens from Settings. */
export function SettingsPage({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const goBack = useBackAction();
  return (
    <Screen background="surface">
      <DetailHeader title={title} onBack={goBack} />
      <FormScrollView>
        <View className="w-full max-w-content grow gap-2 self-center p-4">{children}</View>
      </FormScrollView>
    </Screen>
  );
}
