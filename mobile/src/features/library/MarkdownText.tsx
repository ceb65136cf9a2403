import { useMemo } from 'react';
import { Text, View } from 'react-native';
import Markdown, { type RenderFunction, type RenderRules } from 'react-native-markdown-display';

import { AppText } from '@/design/AppText';
import type { Theme } from '@/design/theme';
import { fontFamilies, spacing, textStyles } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';

const HEADING_LEVELS = [1, 2, 3, 4, 5, 6].map((level) => `heading${level}`);

const renderHeading: RenderFunction = (node, children) => (
  <View key={node.key} accessible role="heading" style={{ marginTop: spacing.xs }}>
    {children}
  </View>
);

/** A link keeps only its text, and an image is dropped, so that no text can cause a request. */
const RULES: RenderRules = {
  ...Object.fromEntries(HEADING_LEVELS.map((name) => [name, renderHeading])),
  textgroup: (node, children) => <AppText key={node.key}>{children}</AppText>,
  link: (node, children) => <Text key={node.key}>{children}</Text>,
  blocklink: (node, children) => <Text key={node.key}>{children}</Text>,
  image: () => null,
};

/** Each entry replaces the library's style of the same name. */
function createStyles({ colors }: Theme) {
  const heading = { fontFamily: fontFamilies.bold };
  const listMarker = {
    ...textStyles.body,
    minWidth: spacing.md,
    marginRight: spacing.xs,
    color: colors.primary,
  };
  return {
    ...Object.fromEntries(HEADING_LEVELS.map((name) => [name, heading])),
    body: { color: colors.text, gap: spacing.sm },
    paragraph: {},
    strong: heading,
    bullet_list: { gap: spacing.xs },
    ordered_list: { gap: spacing.xs },
    bullet_list_icon: { ...listMarker, ...heading },
    ordered_list_icon: listMarker,
    blockquote: { borderLeftWidth: 3, borderColor: colors.border, paddingLeft: spacing.gap },
    code_inline: {},
    code_block: textStyles.body,
    fence: textStyles.body,
    link: {},
    hr: { height: 1, backgroundColor: colors.border },
    table: {},
    tr: { flexDirection: 'row' as const, borderBottomWidth: 1, borderColor: colors.border },
  };
}

export function MarkdownText({ text }: { text: string }) {
  const theme = useTheme();
  const styles = useMemo(() => createStyles(theme), [theme]);
  return (
    <Markdown rules={RULES} style={styles} mergeStyle={false}>
      {text}
    </Markdown>
  );
}
