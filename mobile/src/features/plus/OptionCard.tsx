import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TouchableCard } from '@/design/Card';
import { Column } from '@/design/layout';
import { useTheme } from '@/design/useTheme';

const INDICATORS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

interface OptionCardProps {
  role?: keyof typeof INDICATORS;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A full-width choice: a plan on the paywall, or an answer in the quiz. */
export function OptionCard({ role = 'radio', isSelected, onPress, children }: OptionCardProps) {
  const { colors } = useTheme();
  const Indicator = INDICATORS[role][isSelected ? 'selected' : 'unselected'];
  return (
    <TouchableCard
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, { borderColor: isSelected ? colors.primary : colors.border }]}
    >
      <Indicator color={isSelected ? colors.primary : colors.outline} size={24} />
      <Column fill>{children}</Column>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    paddingVertical: 14,
  },
});
