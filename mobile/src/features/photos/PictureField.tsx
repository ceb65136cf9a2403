import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet } from 'react-native';

import { AppText, Caption } from '@/design/AppText';
import { Banner } from '@/design/Banner';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { IconBadge } from '@/design/IconBadge';
import { Column, Row } from '@/design/layout';
import { photoStyle } from '@/design/recordStyles';
import { FieldError } from '@/design/TextField';
import { radius, spacing } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { runAction } from '@/features/runtime/actions';
import { useAppContext } from '@/features/runtime/useAppContext';
import { commonText } from '@/i18n/common';
import { photosText } from '@/i18n/photos';

import { PhotoImage } from './PhotoImage';
import { usePhotoImport, type ImportedFile } from './usePhotoImport';

const text = photosText.form;

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
] as const;

function PicturePlaceholder() {
  const { colors } = useTheme();
  return (
    <Column gap="sm" style={[styles.placeholder, { backgroundColor: colors.background }]}>
      <IconBadge {...photoStyle} size={56} />
      <AppText variant="heading" align="center">
        {text.placeholderTitle}
      </AppText>
      <Caption align="center">{text.placeholderHint}</Caption>
    </Column>
  );
}

interface PictureFieldProps {
  fileName: string | null;
  onImport: (file: ImportedFile) => void;
  error?: string;
}

/** The source buttons are on the screen, because iOS cannot present a picker above a sheet. */
export function PictureField({ fileName, onImport, error }: PictureFieldProps) {
  const context = useAppContext();
  const { activeSource, problem, importPhoto } = usePhotoImport(onImport);
  const settingsAction = {
    label: commonText.openSettings,
    onPress: () => runAction(context, context.systemLinks.openSettings, text.settingsFailed),
  };
  return (
    <Card>
      {fileName === null ? (
        <PicturePlaceholder />
      ) : (
        <PhotoImage
          fileName={fileName}
          resizeMode="contain"
          accessibilityLabel={text.preview}
          style={styles.preview}
        />
      )}
      <Row wrap>
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            label={text[source]}
            icon={icon}
            variant="secondary"
            isCompact
            isBusy={activeSource === source}
            isDisabled={activeSource !== null && activeSource !== source}
            onPress={() => importPhoto(source)}
            style={styles.button}
          />
        ))}
      </Row>
      {problem === 'denied' && (
        <Banner tone="warning" {...text.denied} actions={[settingsAction]} />
      )}
      <FieldError message={problem === 'failed' ? text.pickFailed : error} />
    </Card>
  );
}

const PREVIEW_HEIGHT = 280;

const styles = StyleSheet.create({
  preview: { height: PREVIEW_HEIGHT },
  placeholder: {
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radius.md,
  },
  button: { flexGrow: 1 },
});
