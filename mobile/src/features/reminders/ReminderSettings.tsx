import { getMaxLeadHours, type Profile } from '@/core/records/profile';
import { Caption } from '@/design/AppText';
import { ChipGroup } from '@/design/Chip';
import { Column } from '@/design/layout';
import { ListCard, SwitchRow } from '@/design/List';
import { Stepper } from '@/design/Stepper';
import { spacing } from '@/design/tokens';
import { TimeField } from '@/features/forms/DateTimeFields';
import { updateProfile } from '@/features/profile/updateProfile';
import { runAction } from '@/features/runtime/actions';
import { useAppContext } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { remindersText } from '@/i18n/reminders';

const text = remindersText.settings;
const LEAD_PRESET_HOURS = [0, 12, 24, 48];

interface LeadFieldProps {
  value: number;
  maxHours: number;
  onChange: (hours: number) => void;
}

function LeadField({ value, maxHours, onChange }: LeadFieldProps) {
  const options = LEAD_PRESET_HOURS.filter((hours) => hours <= maxHours).map((hours) => ({
    value: hours,
    label: text.leadPreset(hours),
    accessibilityLabel: text.describeLead(hours),
  }));
  return (
    <Column gap="gap" style={{ paddingVertical: spacing.gap }}>
      <Caption>{text.lead}</Caption>
      <Stepper
        label={text.lead}
        value={value}
        valueText={text.describeLead(value)}
        min={0}
        max={maxHours}
        onChange={onChange}
      />
      <ChipGroup
        label={text.lead}
        options={options}
        value={value}
        onChange={onChange}
        chipStyle={{ flexGrow: 1, paddingHorizontal: spacing.sm }}
      />
    </Column>
  );
}

/** Each control saves at once. */
export function ReminderSettings() {
  const context = useAppContext();
  const profile = useProfile();

  function saveChanges(changes: Partial<Profile>): void {
    runAction(context, () => updateProfile(context, changes));
  }

  return (
    <ListCard>
      <TimeField
        label={text.time}
        value={profile.reminderTime}
        onChange={(reminderTime) => saveChanges({ reminderTime })}
      />
      <LeadField
        value={profile.reminderLeadHours}
        maxHours={getMaxLeadHours(profile.intervalDays)}
        onChange={(reminderLeadHours) => saveChanges({ reminderLeadHours })}
      />
      <SwitchRow
        title={text.showName}
        subtitle={text.showNameHint}
        isOn={profile.showsMedicationInReminders}
        onChange={(showsMedicationInReminders) => saveChanges({ showsMedicationInReminders })}
      />
      <SwitchRow
        title={text.pause}
        subtitle={text.pauseHint}
        isOn={profile.areRemindersPaused}
        onChange={(areRemindersPaused) => saveChanges({ areRemindersPaused })}
      />
    </ListCard>
  );
}
