import { router } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { toLocalTime } from '@/core/dates';
import { Banner } from '@/design/Banner';
import { useFormatter } from '@/features/runtime/useAppContext';
import { insightsText } from '@/i18n/insights';
import { redFlagText } from '@/i18n/redFlags';

import type { InsightFailure } from './fetchInsight';
import { useRestoreAction } from './useRestoreAction';

export function FailureBanner({ failure }: { failure: InsightFailure }) {
  const { formatClockTime } = useFormatter();
  const restoreAction = useRestoreAction();
  const text = insightsText.failures[failure.status];
  switch (failure.status) {
    case 'offline':
      return <Banner {...text} icon={WifiOff} />;
    case 'daily_limit': {
      const resetTime = failure.resetsAt && formatClockTime(toLocalTime(failure.resetsAt));
      const resetNote = resetTime ? ` ${insightsText.limitReset(resetTime)}` : '';
      return <Banner title={text.title} message={text.message + resetNote} />;
    }
    case 'refused': {
      const onPress = () => router.navigate('/red-flags');
      return <Banner {...text} actions={[{ label: redFlagText.title, onPress }]} />;
    }
    case 'unconfirmed':
      return <Banner {...text} tone="warning" actions={[restoreAction]} />;
    default:
      return <Banner {...text} tone="warning" />;
  }
}
