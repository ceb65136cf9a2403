import { showUndoToast } from '@/features/runtime/actions';
import type { AppContext } from '@/features/runtime/appContext';

import { revertMetricChange, type MetricChange } from './metricOperations';

/** Confirms `change` with a toast that can undo it. */
export function showMetricToast(context: AppContext, message: string, change: MetricChange): void {
  showUndoToast(context, message, () => revertMetricChange(context, change));
}
