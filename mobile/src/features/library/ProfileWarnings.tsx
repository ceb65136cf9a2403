import { isLabelStale } from '@/core/labels';
import { Caption } from '@/design/AppText';
import { Banner } from '@/design/Banner';
import { QueryView } from '@/design/QueryView';
import { useAppContext } from '@/features/runtime/useAppContext';
import { commonText } from '@/i18n/common';
import { labelText } from '@/i18n/library';

import { LabelWarnings } from './LabelWarnings';
import { useLabel } from './useLabel';
import { useLabelRefresh } from './useLabelRefresh';

export function ProfileWarnings({ medicationId }: { medicationId: string }) {
  const { clock, formatter } = useAppContext();
  const { isRefreshing, retryRefresh } = useLabelRefresh();
  return (
    <QueryView query={useLabel(medicationId)} loadingHeight={560}>
      {(label) => {
        if (!label) return null;
        const isStale = isLabelStale(label, clock.now());
        const textDate = formatter.formatDate(label.updatedOn, 'monthDayYear');
        return (
          <>
            {isStale && isRefreshing && <Caption align="center">{labelText.refreshing}</Caption>}
            {isStale && !isRefreshing && (
              <Banner
                message={labelText.refreshFailed(textDate)}
                actions={[{ label: commonText.retry, onPress: retryRefresh }]}
              />
            )}
            <LabelWarnings label={label} />
          </>
        );
      }}
    </QueryView>
  );
}
