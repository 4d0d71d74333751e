import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { PageHeader } from '@/components/ui/page-header';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { ConnectionBanner } from '@/domains/messaging/components/connection-banner';
import { useSession } from '@/domains/session/session.provider';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';
import { useBreakpoint } from '@/theme/use-breakpoint.hook';

import { type AdminSection, SECTION_ICONS } from '../admin.constants';
import { SectionChips } from './section-chips';

interface AdminPageProps {
  section: AdminSection;
  subtitle: string;
  actions?: ReactNode;
  search?: { value: string; onChangeText: (value: string) => void; placeholder: string };
  filters?: ReactNode;
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

/** The frame of every section. An auditor sees the audit log in it, without the other sections. */
export function AdminPage({
  section,
  subtitle,
  actions,
  search,
  filters,
  hasUnsavedInput = false,
  children,
}: AdminPageProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useBackAction();
  const isWide = useBreakpoint('medium');
  const isAdmin = useSession().user.roles.includes('admin');
  const isAboveTabBar = !isWide && goBack === undefined;

  return (
    <Screen hasBottomInset={!isAboveTabBar}>
      <PageHeader
        icon={SECTION_ICONS[section]}
        title={t(`admin.sections.${section}`)}
        subtitle={subtitle}
        onBack={goBack}
        actions={actions}
      />
      <View className="gap-1 pt-1.5 medium:pt-3 large:min-h-[58px] large:flex-row large:items-center large:px-4">
        {isAdmin && (
          <View className="large:flex-1">
            <SectionChips selectedSection={section} hasUnsavedInput={hasUnsavedInput} />
          </View>
        )}
        {search !== undefined && <SearchField {...search} className="mx-4 large:w-80" />}
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="shrink-0 grow-0"
        contentContainerClassName="gap-2 px-4 pt-1 large:px-8"
      >
        {filters}
      </ScrollView>
      {children}
      <View className="mt-auto">
        <ConnectionBanner offlineMessage={t('ui.offlineNotice')} />
      </View>
    </Screen>
  );
}
