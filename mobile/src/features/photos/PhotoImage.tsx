import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Caption } from '@/design/AppText';
import { MAX_FONT_SCALE, radius, spacing } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { useAppContext } from '@/features/runtime/useAppContext';
import { photosText } from '@/i18n/photos';

/** The shape of a phone camera's portrait picture. */
export const PHOTO_ASPECT_RATIO = 3 / 4;

interface PhotoImageProps {
  fileName: string;
  /** Sets the size. */
  style?: StyleProp<ViewStyle>;
  resizeMode?: 'cover' | 'contain';
  /** Omit it inside a control that has its own label. */
  accessibilityLabel?: string;
  /** Shown when the file is missing or unreadable. Null shows only an icon. */
  missingMessage?: string | null;
}

export function PhotoImage({
  fileName,
  style,
  resizeMode = 'cover',
  accessibilityLabel,
  missingMessage = photosText.missingFile,
}: PhotoImageProps) {
  const { photoStore } = useAppContext();
  const { colors } = useTheme();
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);
  const { data: uri, isError } = useQuery({
    queryKey: ['photoUri', fileName],
    queryFn: () => photoStore.findUri(fileName),
  });
  const isMissing = isError || uri === null || uri === unreadableUri;

  return (
    <View style={[styles.frame, { backgroundColor: colors.track }, style]}>
      {isMissing && (
        <View style={styles.missing}>
          <ImageOff color={colors.mutedText} size={22} />
          {missingMessage !== null && (
            <Caption
              align="center"
              maxFontSizeMultiplier={resizeMode === 'cover' ? 1.2 : MAX_FONT_SCALE}
            >
              {missingMessage}
            </Caption>
          )}
        </View>
      )}
      {uri && !isMissing && (
        <Image
          source={{ uri }}
          role="img"
          accessible={accessibilityLabel !== undefined}
          aria-label={accessibilityLabel}
          aria-hidden={accessibilityLabel === undefined}
          accessibilityIgnoresInvertColors
          resizeMode={resizeMode}
          // Android then decodes a thumbnail at its own size instead of at 1600 px.
          resizeMethod="resize"
          onError={() => setUnreadableUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', justifyContent: 'center', borderRadius: radius.md },
  missing: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: '12%' },
});
