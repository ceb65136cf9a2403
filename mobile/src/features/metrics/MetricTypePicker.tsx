import { memo, useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { METRIC_TYPES, type MetricType } from '@/core/records/metric';
import { Chip } from '@/design/Chip';
import { Row } from '@/design/layout';
import { metricStyles } from '@/design/recordStyles';
import { spacing } from '@/design/tokens';
import { metricsText } from '@/i18n/metrics';
import { metricNames } from '@/i18n/names';

/** How much of the preceding chips stays visible beside the initial selection. */
const LEADING_WIDTH = 120;

interface MetricTypePickerProps {
  value: MetricType;
  onChange: (type: MetricType) => void;
}

/** One scrolling row, so that the value field stays above the keyboard. */
export const MetricTypePicker = memo(function MetricTypePicker({
  value,
  onChange,
}: MetricTypePickerProps) {
  const scrollViewRef = useRef<ScrollView>(null);

  function revealChip({ nativeEvent }: LayoutChangeEvent): void {
    const x = Math.max(0, nativeEvent.layout.x - LEADING_WIDTH);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <Row role="radiogroup" aria-label={metricsText.typePicker} style={styles.chips}>
        {METRIC_TYPES.map((type) => (
          <View key={type} onLayout={type === value ? revealChip : undefined}>
            <Chip
              role="radio"
              label={metricNames[type]}
              icon={metricStyles[type].icon}
              isSelected={type === value}
              onPress={() => onChange(type)}
            />
          </View>
        ))}
      </Row>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.md },
  chips: { paddingHorizontal: spacing.md },
});
