import { WATER_UNITS, WEIGHT_UNITS, type UnitPreferences } from '@/core/units';
import { Caption } from '@/design/AppText';
import { Column } from '@/design/layout';
import { SegmentedControl } from '@/design/SegmentedControl';
import { settingsText, waterUnitNames, weightUnitNames } from '@/i18n/settings';

interface UnitFieldsProps {
  units: UnitPreferences;
  onChange: (changes: Partial<UnitPreferences>) => void;
}

export function UnitFields({ units, onChange }: UnitFieldsProps) {
  return (
    <>
      <Column gap="sm">
        <Caption aria-hidden>{settingsText.weightUnit}</Caption>
        <SegmentedControl
          label={settingsText.weightUnit}
          options={WEIGHT_UNITS.map((unit) => ({ value: unit, label: weightUnitNames[unit] }))}
          value={units.weightUnit}
          onChange={(weightUnit) => onChange({ weightUnit })}
        />
      </Column>
      <Column gap="sm">
        <Caption aria-hidden>{settingsText.waterUnit}</Caption>
        <SegmentedControl
          label={settingsText.waterUnit}
          options={WATER_UNITS.map((unit) => ({ value: unit, label: waterUnitNames[unit] }))}
          value={units.waterUnit}
          onChange={(waterUnit) => onChange({ waterUnit })}
        />
      </Column>
    </>
  );
}
