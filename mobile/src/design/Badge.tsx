import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { AccentName } from './theme';
import { radius } from './tokens';
import { useTheme } from './useTheme';

interface BadgeProps {
  label: string;
  accent?: AccentName;
  isSolid?: boolean;
}

export function Badge({ label, accent = 'green', isSolid = false }: BadgeProps) {
  const { accents, colors } = useTheme();
  const { color, tint } = accents[accent];
  return (
    <View style={[styles.badge, { backgroundColor: isSolid ? color : tint }]}>
      <AppText
        variant="captionStrong"
        color={isSolid ? colors.onPrimary : color}
        align="center"
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 3, borderRadius: radius.pill },
});
