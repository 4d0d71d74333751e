import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { InlineAlert } from '@/components/ui/inline-alert';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet/sheet';
import type { AudioRouting } from '@/infrastructure/media/media.types';

interface AudioOutputSheetProps {
  routing: Extract<AudioRouting, { type: 'outputs' }>;
  onClosed: () => void;
}

export function AudioOutputSheet({ routing, onClosed }: AudioOutputSheetProps): ReactElement {
  const { t } = useTranslation();
  const outputs = useQuery({ queryKey: ['calls', 'audioOutputs'], queryFn: routing.listOutputs, gcTime: 0 });
  const selection = useMutation({ mutationFn: routing.selectOutput, onSettled: () => outputs.refetch() });

  return (
    <Sheet title={t('calls.outputs.title')} onClosed={onClosed}>
      {selection.isError && <InlineAlert shape="banner" message={t('calls.outputs.failed')} />}
      {(outputs.isError || outputs.data?.length === 0) && <ListRow label={t('calls.outputs.none')} />}
      <ScrollView role="radiogroup" className="grow-0">
        {outputs.data?.map(({ id, label, isSelected }) => (
          <ListRow key={id} label={label} isChecked={isSelected} onPress={() => selection.mutate(id)} />
        ))}
      </ScrollView>
    </Sheet>
  );
}
