import { memo } from 'react';

import { STANDARD_SIDE_EFFECT_KINDS } from '@/core/records/sideEffect';
import { AppText } from '@/design/AppText';
import { Card } from '@/design/Card';
import { ChipGroup } from '@/design/Chip';
import { FieldError, TextField } from '@/design/TextField';
import { spacing } from '@/design/tokens';
import { getSideEffectName } from '@/i18n/names';
import { sideEffectsText } from '@/i18n/sideEffects';

import { NEW_KIND_CHOICE, type SideEffectFormValues } from './sideEffectFormValues';

interface KindCardProps extends Pick<SideEffectFormValues, 'kindChoice' | 'newKindName'> {
  customKinds: readonly string[];
  error?: string;
  onChange: (changes: Partial<SideEffectFormValues>) => void;
}

export const KindCard = memo(function KindCard(props: KindCardProps) {
  const { kindChoice, newKindName, customKinds, error, onChange } = props;
  const knownOptions = [...STANDARD_SIDE_EFFECT_KINDS, ...customKinds].map((kind) => ({
    value: kind,
    label: getSideEffectName(kind),
  }));
  return (
    <Card>
      <AppText variant="heading" role="heading">
        {sideEffectsText.kindQuestion}
      </AppText>
      {kindChoice === null && error && <FieldError message={sideEffectsText.kindRequired} />}
      <ChipGroup
        label={sideEffectsText.kindQuestion}
        options={[...knownOptions, { value: NEW_KIND_CHOICE, label: sideEffectsText.customKind }]}
        value={kindChoice}
        chipStyle={{ flexGrow: 1, paddingHorizontal: spacing.gap }}
        onChange={(choice) => onChange({ kindChoice: choice })}
      />
      {kindChoice === NEW_KIND_CHOICE && (
        <TextField
          label={sideEffectsText.customName}
          hint={sideEffectsText.customNameHint}
          value={newKindName}
          error={error}
          autoFocus
          returnKeyType="done"
          onChangeText={(name) => onChange({ newKindName: name })}
        />
      )}
    </Card>
  );
});
