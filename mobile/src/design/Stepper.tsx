import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';

import { commonText } from '@/i18n/common';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './layout';

interface StepperProps {
  /** Names the two buttons for screen readers. */
  label: string;
  value: number;
  /** The value as shown, such as “Every 7 days”. */
  valueText: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, valueText, min, max, onChange }: StepperProps) {
  return (
    <Row justify="space-between">
      <IconButton
        icon={Minus}
        variant="tint"
        label={commonText.decrease(label)}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="heading" align="center" aria-live="polite">
        {valueText}
      </AppText>
      <IconButton
        icon={Plus}
        variant="tint"
        label={commonText.increase(label)}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
