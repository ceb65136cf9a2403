import { router } from 'expo-router';

import { TouchableCard } from '@/design/Card';
import { QueryView } from '@/design/QueryView';

import { SupplyTotals } from './SupplyTotals';
import { useSupplyOverview } from './useSupplyOverview';

/** Draws nothing until the current medication has a supply. */
export function SupplyCard() {
  return (
    <QueryView query={useSupplyOverview()} loadingHeight={0}>
      {({ summary }) =>
        summary && (
          <TouchableCard onPress={() => router.navigate('/supply')}>
            <SupplyTotals summary={summary} />
          </TouchableCard>
        )
      }
    </QueryView>
  );
}
