import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';

import { CATALOG } from '@/core/catalog/catalog';
import { OTHER_MEDICATION_ID } from '@/core/records/medication';
import { AppText, Caption } from '@/design/AppText';
import { IconBadge } from '@/design/IconBadge';
import { Column } from '@/design/layout';
import { ListCard } from '@/design/List';
import { doseStyles } from '@/design/recordStyles';
import { spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useTheme } from '@/design/useTheme';
import { medicationText } from '@/i18n/medication';

const OPTIONS = [
  ...CATALOG.map(({ id, name, form, frequencyDays, ingredient }) => ({
    id,
    name,
    detail: medicationText.describe(frequencyDays, form, ingredient),
    icon: doseStyles[form].icon,
  })),
  {
    id: OTHER_MEDICATION_ID,
    name: medicationText.other,
    detail: medicationText.otherDetail,
    icon: Ellipsis,
  },
];

interface MedicationListProps {
  selectedId: string;
  onSelect: (medicationId: string) => void;
}

export function MedicationList({ selectedId, onSelect }: MedicationListProps) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={medicationText.label}>
      <ListCard>
        {OPTIONS.map(({ id, name, detail, icon }) => (
          <Touchable
            key={id}
            role="radio"
            aria-label={name}
            accessibilityHint={detail}
            aria-checked={id === selectedId}
            onPress={() => onSelect(id)}
            style={styles.row}
          >
            <IconBadge icon={icon} />
            <Column fill>
              <AppText variant="bodyStrong">{name}</AppText>
              <Caption>{detail}</Caption>
            </Column>
            {id === selectedId && <CircleCheck color={colors.primary} size={22} />}
          </Touchable>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingVertical: 9 },
});
