import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/design/AppText';
import { radius, spacing } from '@/design/tokens';
import { SpringTouchable, Touchable } from '@/design/Touchable';
import { useTheme } from '@/design/useTheme';
import { shellText } from '@/i18n/shell';

import { LogSheet } from './LogSheet';

const TAB_ICONS = { index: House, calendar: CalendarDays, progress: ChartLine, learn: BookOpen };

type TabName = keyof typeof TAB_ICONS;

function TabButton({ name, state, navigation }: BottomTabBarProps & { name: TabName }) {
  const { colors } = useTheme();
  const isSelected = state.routes[state.index]?.name === name;
  const color = isSelected ? colors.onPrimaryTint : colors.mutedText;
  const TabIcon = TAB_ICONS[name];
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <View style={[styles.icon, isSelected && { backgroundColor: colors.primaryTint }]}>
        <TabIcon color={color} size={22} />
      </View>
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {shellText.tabs[name]}
      </AppText>
    </Touchable>
  );
}

export function TabBar(props: BottomTabBarProps) {
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: Math.max(props.insets.bottom, spacing.sm),
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        <TabButton {...props} name="index" />
        <TabButton {...props} name="calendar" />
        <View style={styles.tab} />
        <TabButton {...props} name="progress" />
        <TabButton {...props} name="learn" />
      </View>
      <SpringTouchable
        aria-label={shellText.add}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.addButton, { backgroundColor: colors.primary }]}
      >
        <Plus color={colors.onPrimary} size={26} strokeWidth={2.4} />
      </SpringTouchable>
      {isSheetOpen && <LogSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: spacing.sm },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  icon: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  label: { fontSize: 12, lineHeight: 16 },
  addButton: {
    position: 'absolute',
    top: -10,
    alignSelf: 'center',
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    boxShadow: '0 6px 14px rgba(37, 99, 235, 0.35)',
  },
});
