import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, TextInput } from 'react-native';

import { Column, Row } from '@/design/layout';
import { LineIcon } from '@/design/LineIcon';
import { FieldError } from '@/design/TextField';
import { textStyles } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { commonText } from '@/i18n/common';

interface NoteFieldProps {
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

/** A borderless row for a card, whose text grows downward. */
export function NoteField({ value, onChange, error }: NoteFieldProps) {
  const { colors, scheme } = useTheme();
  return (
    <Column>
      <Row gap="gap" align="flex-start">
        <Column style={styles.icon}>
          <LineIcon
            icon={Pencil}
            color={colors.mutedText}
            size={20}
            lineHeight={textStyles.body.lineHeight}
          />
        </Column>
        <TextInput
          aria-label={commonText.note}
          multiline
          // With its own scrolling off, iOS scrolls the screen to follow the caret.
          scrollEnabled={false}
          placeholder={commonText.addNote}
          placeholderTextColor={colors.mutedText}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          value={value}
          onChangeText={onChange}
          style={[styles.input, { color: colors.text }]}
        />
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  icon: { paddingTop: 13 },
  input: {
    ...textStyles.body,
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingTop: 13,
    paddingBottom: 4,
    paddingHorizontal: 0,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
