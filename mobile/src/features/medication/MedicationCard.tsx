import { memo, useState } from 'react';

import { findCatalogMedication, MEDICATION_FORMS } from '@/core/catalog/catalog';
import { OTHER_MEDICATION_ID } from '@/core/records/medication';
import { AppText } from '@/design/AppText';
import { Button, TextButton } from '@/design/Button';
import { Card } from '@/design/Card';
import { IconBadge } from '@/design/IconBadge';
import { Row } from '@/design/layout';
import { doseStyles } from '@/design/recordStyles';
import { SegmentedControl } from '@/design/SegmentedControl';
import { Sheet } from '@/design/Sheet';
import { FieldError, TextField } from '@/design/TextField';
import { commonText } from '@/i18n/common';
import { medicationText } from '@/i18n/medication';

import { DoseField } from './DoseField';
import { selectMedication, type MedicationInput } from './medicationInput';
import { MedicationList } from './MedicationList';

const FORM_OPTIONS = MEDICATION_FORMS.map((form) => ({
  value: form,
  label: medicationText.forms[form],
}));

interface MedicationCardProps {
  value: MedicationInput;
  onChange: (value: MedicationInput) => void;
  medicationError?: string;
  nameError?: string;
  doseError?: string;
}

function MedicationFields(props: MedicationCardProps & { onChoose: () => void }) {
  const { value, onChange } = props;
  return (
    <>
      <Row gap="gap" style={{ marginVertical: -4 }}>
        <IconBadge {...doseStyles[value.form]} />
        <Row fill wrap justify="space-between" style={{ rowGap: 0 }}>
          <AppText variant="heading">
            {findCatalogMedication(value.medicationId)?.name ?? medicationText.other}
          </AppText>
          <TextButton
            label={commonText.change}
            accessibilityLabel={medicationText.change}
            onPress={props.onChoose}
          />
        </Row>
      </Row>
      {value.medicationId === OTHER_MEDICATION_ID && (
        <>
          <TextField
            label={medicationText.name}
            autoCapitalize="words"
            autoCorrect={false}
            error={props.nameError}
            value={value.customName}
            onChangeText={(customName) => onChange({ ...value, customName })}
          />
          <SegmentedControl
            label={medicationText.form}
            options={FORM_OPTIONS}
            value={value.form}
            onChange={(form) => onChange({ ...value, form })}
          />
        </>
      )}
      <DoseField
        key={value.medicationId}
        value={value}
        onChange={onChange}
        error={props.doseError}
      />
    </>
  );
}

/** The medication and its dose, as the shot form, onboarding and Settings ask for them. */
export const MedicationCard = memo(function MedicationCard(props: MedicationCardProps) {
  const { value, onChange, medicationError } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  function chooseMedication(medicationId: string): void {
    setIsSheetOpen(false);
    onChange(selectMedication(value, medicationId));
  }

  return (
    <Card>
      {value.medicationId === '' ? (
        <>
          <Button label={medicationText.choose} variant="secondary" onPress={openSheet} />
          <FieldError message={medicationError && medicationText.medicationRequired} />
        </>
      ) : (
        <MedicationFields {...props} onChoose={openSheet} />
      )}
      {isSheetOpen && (
        <Sheet title={medicationText.label} onClose={() => setIsSheetOpen(false)}>
          <MedicationList selectedId={value.medicationId} onSelect={chooseMedication} />
        </Sheet>
      )}
    </Card>
  );
});
