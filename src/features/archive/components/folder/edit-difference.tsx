import { Fragment, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, type AppTextProps } from '@/components/ui/app-text';

import { type DifferenceSegment, findWordDifference } from '../../rules/word-difference.rules';

const SEGMENT_STYLES: Record<DifferenceSegment['change'], AppTextProps> = {
  none: {},
  removed: { color: 'danger', className: 'bg-danger-tint line-through' },
  added: { color: 'success', weight: 'semibold', className: 'bg-success-tint' },
};

interface EditDifferenceProps {
  previousText: string;
  text: string;
}

export function EditDifference({ previousText, text }: EditDifferenceProps): ReactElement {
  const { t } = useTranslation();
  const segments = useMemo(() => findWordDifference(previousText, text), [previousText, text]);
  return (
    <AppText
      selectable
      role="group"
      variant="secondary"
      aria-label={t('archive.entry.edit', { previousText, text })}
    >
      {segments.map((segment, index) => (
        <Fragment key={index}>
          {segment.leadingSpace}
          <AppText variant="secondary" {...SEGMENT_STYLES[segment.change]}>
            {segment.text}
          </AppText>
        </Fragment>
      ))}
    </AppText>
  );
}
