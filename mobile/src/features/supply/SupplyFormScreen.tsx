import { useLocalSearchParams } from 'expo-router';

import { addMonths } from '@/core/months';
import { getMedicationName } from '@/core/records/medication';
import { createSupplyEntrySchema, SUPPLY_CONTAINERS, type Supply } from '@/core/records/supply';
import { findStorageLimit } from '@/core/storageLimits';
import { getFieldErrors } from '@/core/validation';
import { findSupplyById } from '@/db/supplyRepository';
import { AppText, Caption } from '@/design/AppText';
import { Card } from '@/design/Card';
import { ChipGroup } from '@/design/Chip';
import { IconBadge } from '@/design/IconBadge';
import { Column, Row } from '@/design/layout';
import { ListCard, SwitchRow } from '@/design/List';
import { doseStyles } from '@/design/recordStyles';
import { NumberField } from '@/design/TextField';
import { spacing } from '@/design/tokens';
import { DateField } from '@/features/forms/DateTimeFields';
import { FormLoader, FormScreen } from '@/features/forms/FormScreen';
import { useForm, type Form } from '@/features/forms/useForm';
import { useAppContext, useToday } from '@/features/runtime/useAppContext';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { supplyText } from '@/i18n/supply';

import { loadSupplyDraft, type SupplyDraft } from './loadSupplyDraft';
import { deleteSupply, saveSupply } from './supplyOperations';

const text = supplyText.form;
const DEFAULT_EXPIRY_MONTHS = 6;

const INJECTION_CONTAINER_OPTIONS = SUPPLY_CONTAINERS.filter((value) => value !== 'bottle').map(
  (value) => ({ value, label: supplyText.containerNames[value] }),
);

/** 0 stands for no reminder. */
const REFILL_OPTIONS = [0, 3, 7, 14].map((value) => ({ value, label: text.refillLead(value) }));

type SupplyValues = Omit<Supply, 'doseCount'> & { doseCountText: string };

interface FieldProps {
  form: Form<SupplyValues>;
}

function ContentsFields({ form }: FieldProps) {
  const { values } = form;
  const name = getMedicationName(values);
  const limit = findStorageLimit(values);
  return (
    <Card>
      <Row gap="gap">
        <IconBadge {...doseStyles[values.form]} />
        <AppText variant="heading">{name}</AppText>
      </Row>
      {values.form === 'injection' && (
        <ChipGroup
          label={text.container}
          options={INJECTION_CONTAINER_OPTIONS}
          value={values.container}
          onChange={(container) => form.updateValues({ container })}
          chipStyle={{ flexGrow: 1 }}
        />
      )}
      <NumberField
        label={text.doseCountLabels[values.container]}
        inputMode="numeric"
        value={values.doseCountText}
        error={form.getError('doseCount')}
        onChangeText={(doseCountText) => form.updateValues({ doseCountText })}
      />
      {limit && <Caption>{supplyText.describeStorageLimit(name, limit)}</Caption>}
    </Card>
  );
}

function DateFields({ form }: FieldProps) {
  const today = useToday();
  const { openedOn, expiresOn } = form.values;
  return (
    <ListCard>
      <SwitchRow
        title={text.isOpened}
        subtitle={text.isOpenedHint}
        isOn={openedOn !== null}
        onChange={(isOn) => form.updateValues({ openedOn: isOn ? today : null })}
      />
      {openedOn !== null && (
        <DateField
          label={text.openedOn}
          value={openedOn}
          maxDate={today}
          error={form.getError('openedOn')}
          onChange={(date) => form.updateValues({ openedOn: date })}
        />
      )}
      <SwitchRow
        title={text.hasExpiry}
        isOn={expiresOn !== null}
        onChange={(isOn) =>
          form.updateValues({ expiresOn: isOn ? addMonths(today, DEFAULT_EXPIRY_MONTHS) : null })
        }
      />
      {expiresOn !== null && (
        <DateField
          label={text.expiresOn}
          value={expiresOn}
          error={form.getError('expiresOn')}
          onChange={(date) => form.updateValues({ expiresOn: date })}
        />
      )}
    </ListCard>
  );
}

function RefillField({ form }: FieldProps) {
  return (
    <Card>
      <Column>
        <AppText variant="bodyStrong">{text.refill}</AppText>
        <Caption>{text.refillHint}</Caption>
      </Column>
      <ChipGroup
        label={text.refill}
        options={REFILL_OPTIONS}
        value={form.values.refillLeadDays ?? 0}
        onChange={(days) => form.updateValues({ refillLeadDays: days === 0 ? null : days })}
        chipStyle={{ flexGrow: 1, paddingHorizontal: spacing.xs }}
      />
    </Card>
  );
}

interface SupplyFormProps {
  title: string;
  draft: SupplyDraft;
  isStored: boolean;
}

function SupplyForm({ title, draft: { doseCount, ...draftFields }, isStored }: SupplyFormProps) {
  const context = useAppContext();
  const today = useToday();

  function toSupply({ doseCountText, ...fields }: SupplyValues): Supply {
    return { ...fields, doseCount: context.formatter.parseInput(doseCountText) };
  }

  const initialValues = { ...draftFields, doseCountText: String(doseCount ?? '') };
  const form = useForm<SupplyValues>({
    initialValues,
    validate: (values) => getFieldErrors(createSupplyEntrySchema(today), toSupply(values)),
    async save(values) {
      await saveSupply(context, toSupply(values));
      context.showToast({ message: text.saved });
      return true;
    },
  });

  return (
    <FormScreen
      title={title}
      form={form}
      onDelete={isStored ? () => deleteSupply(context, toSupply(initialValues)) : undefined}
    >
      <ContentsFields form={form} />
      <DateFields form={form} />
      <RefillField form={form} />
    </FormScreen>
  );
}

export function SupplyFormScreen() {
  const context = useAppContext();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const title = id ? text.editTitle : supplyText.add;
  const query = useRecordQuery<SupplyDraft | null>({
    key: ['supplyForm', id],
    recordKinds: [],
    load: (db) => (id ? findSupplyById(db, id) : loadSupplyDraft(db, context)),
  });
  return (
    <FormLoader title={title} query={query}>
      {(draft) => <SupplyForm title={title} draft={draft} isStored={Boolean(id)} />}
    </FormLoader>
  );
}
