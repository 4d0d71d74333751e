import { Fragment, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { useDirectionSign } from '@/theme/direction.context';

interface BreadcrumbsProps {
  path: string;
  onOpenDirectory: (path: string) => void;
}

export function Breadcrumbs({ path, onOpenDirectory }: BreadcrumbsProps): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const directionSign = useDirectionSign();
  const segments = path.split('/').filter(Boolean);
  const labels = [t('plugins.drive.root'), ...segments];

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(width) =>
        scrollViewRef.current?.scrollTo({ x: width * directionSign, animated: false })
      }
      className="shrink-0 grow-0"
    >
      <View
        role="navigation"
        aria-label={t('plugins.drive.breadcrumbs')}
        className="min-h-12 flex-row items-center px-2"
      >
        {labels.slice(0, -1).map((label, depth) => (
          <Fragment key={depth}>
            <Pressable
              role="button"
              onPress={() => onOpenDirectory(segments.slice(0, depth).join('/'))}
              className="min-h-11 min-w-11 items-center justify-center rounded-sm px-2 hover:bg-accent/10 active:bg-accent/20"
            >
              <AppText variant="secondary" weight="medium" color="accent">
                {label}
              </AppText>
            </Pressable>
            <Icon name="chevron-forward" size={14} />
          </Fragment>
        ))}
        <AppText role="heading" variant="secondary" weight="semibold" className="px-2">
          {labels.at(-1)}
        </AppText>
      </View>
    </ScrollView>
  );
}
