import { clsx } from 'clsx';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from '@/components/form/form-scroll-view';
import { useIsPageWide } from '@/components/ui/use-is-page-wide.hook';

import { BrandHeader } from './brand-header';
import { BrandPanel } from './brand-panel';
import { BrandRings } from './brand-rings';

const COLUMN_CLASS_NAME = 'w-full max-w-md self-center px-6';

interface AuthLayoutProps {
  children: ReactNode;
  /** The form's buttons: at the bottom of a phone's screen, directly below the form when wide. */
  actions?: ReactNode;
}

export function AuthLayout({ children, actions }: AuthLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isWide = useIsPageWide();

  return (
    <View className={clsx('flex-1 flex-row', isWide ? 'bg-background' : 'bg-brand')}>
      {!isWide && <StatusBar style="light" />}
      {isWide ? <BrandPanel /> : <BrandRings size={286} />}
      <View role="main" className="flex-1" style={{ paddingTop: insets.top }}>
        <FormScrollView>
          {!isWide && (
            <View className={COLUMN_CLASS_NAME}>
              <BrandHeader />
            </View>
          )}
          <View className="grow rounded-t-xl bg-background" style={{ paddingBottom: insets.bottom }}>
            <View
              className={clsx(
                COLUMN_CLASS_NAME,
                'grow gap-6 py-6',
                isWide ? 'justify-center' : 'justify-between',
              )}
            >
              <View className="gap-4">{children}</View>
              <View className="gap-2">{actions}</View>
            </View>
          </View>
        </FormScrollView>
      </View>
    </View>
  );
}
