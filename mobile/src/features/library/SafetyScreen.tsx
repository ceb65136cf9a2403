import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { getMedicationName, type MedicationChoice } from '@/core/records/medication';
import { EmptyState } from '@/design/EmptyState';
import { ListCard } from '@/design/List';
import { QueryView } from '@/design/QueryView';
import { Screen } from '@/design/Screen';
import { SectionHeader } from '@/design/SectionHeader';
import { useProfile } from '@/features/runtime/useProfile';
import { RedFlagsRow } from '@/features/sideEffects/RedFlagsRow';
import { safetyText } from '@/i18n/library';

import { Footnote } from './Footnote';
import { LabelWarnings } from './LabelWarnings';
import { useLabel } from './useLabel';

function MedicationWarnings({ medication }: { medication: MedicationChoice }) {
  const name = getMedicationName(medication);
  return (
    <QueryView query={useLabel(medication.medicationId)} loadingHeight={480}>
      {(label) =>
        label ? (
          <>
            <SectionHeader title={name} />
            <LabelWarnings label={label} />
            {label.source && <Footnote text={safetyText.note} />}
          </>
        ) : (
          <EmptyState
            icon={ShieldAlert}
            accent="amber"
            title={safetyText.otherMedication.title(name)}
            message={safetyText.otherMedication.message}
          />
        )
      }
    </QueryView>
  );
}

/** Free for everyone, so it never refreshes a label. */
export function SafetyScreen() {
  const { medication } = useProfile();
  const { title, message, action } = safetyText.noMedication;
  return (
    <Screen title={safetyText.title}>
      <ListCard>
        <RedFlagsRow />
      </ListCard>
      {medication ? (
        <MedicationWarnings medication={medication} />
      ) : (
        <EmptyState
          icon={ShieldAlert}
          accent="amber"
          title={title}
          message={message}
          action={{ label: action, onPress: () => router.navigate('/log/shot') }}
        />
      )}
    </Screen>
  );
}
