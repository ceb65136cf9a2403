import { router } from 'expo-router';
import { useEffect } from 'react';

import { URGENT_WINDOW_MS } from '@/core/urgency';
import { Banner } from '@/design/Banner';
import { QueryView } from '@/design/QueryView';
import { useAppContext } from '@/features/runtime/useAppContext';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { redFlagText } from '@/i18n/redFlags';
import { sideEffectsText } from '@/i18n/sideEffects';

import { getUrgentSideEffectQuery } from './loadUrgentSideEffect';

const text = sideEffectsText.urgent;

/** The window includes its last instant, so the reload must come after it. */
const EXPIRY_MARGIN_MS = 1000;

/** Advises contacting a provider. It draws nothing unless a recent side effect is urgent. */
export function UrgentBanner() {
  const { clock } = useAppContext();
  const query = useRecordQuery(getUrgentSideEffectQuery(clock));
  const { data, refetch } = query;
  const occurredAt = data?.occurredAt;

  useEffect(() => {
    if (occurredAt === undefined) return;
    const remainingMs = occurredAt + URGENT_WINDOW_MS - clock.now().getTime();
    const timer = setTimeout(() => void refetch(), remainingMs + EXPIRY_MARGIN_MS);
    return () => clearTimeout(timer);
  }, [occurredAt, clock, refetch]);

  return (
    <QueryView query={query} loadingHeight={0}>
      {(sideEffect) =>
        sideEffect && (
          <Banner
            tone="danger"
            title={text.title}
            message={`${text.logged(sideEffect.kind, sideEffect.severity)} ${text.advice}`}
            actions={[{ label: redFlagText.title, onPress: () => router.push('/red-flags') }]}
          />
        )
      }
    </QueryView>
  );
}
