import { router } from 'expo-router';

import { Banner } from '@/design/Banner';
import { QueryView } from '@/design/QueryView';
import { useAppContext } from '@/features/runtime/useAppContext';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { redFlagText } from '@/i18n/redFlags';
import { sideEffectsText } from '@/i18n/sideEffects';

import { loadUrgentSideEffect } from './loadUrgentSideEffect';

const text = sideEffectsText.urgent;

/** Advises contacting a provider. It draws nothing unless a recent side effect is urgent. */
export function UrgentBanner() {
  const { clock } = useAppContext();
  const query = useRecordQuery({
    key: ['urgentSideEffect'],
    recordKinds: ['sideEffects'],
    load: (db) => loadUrgentSideEffect(db, clock.now()),
  });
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
