import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useEffect } from 'react';

import { Caption } from '@/design/AppText';
import { Banner } from '@/design/Banner';
import { Button, TextButton } from '@/design/Button';
import { EmptyState } from '@/design/EmptyState';
import { Screen } from '@/design/Screen';
import { spacing } from '@/design/tokens';
import { useHasProfile } from '@/features/runtime/useProfile';
import { restoreText as text, type RestoreFailure } from '@/i18n/backup';

import { BackupPreview } from './BackupPreview';
import { ProgressCard } from './ProgressCard';
import { useRestore } from './useRestore';

function FailureBanner({ failure }: { failure: RestoreFailure }) {
  const { title, message } = text.failures[failure];
  const importAction = { label: text.openImport, onPress: () => router.replace('/import') };
  return (
    <Banner
      tone="danger"
      title={title}
      message={`${message} ${text.unchanged}`}
      actions={failure === 'foreign' ? [importAction] : []}
    />
  );
}

export function RestoreScreen() {
  const { state, progress, chooseFile, restore } = useRestore();
  const hasProfile = useHasProfile();
  usePreventRemove(state.step === 'restoring', progress.cancel);

  // Today exists only once the navigator has rendered with the restored profile.
  const isFinished = state.step === 'restored' && hasProfile;
  useEffect(() => {
    if (isFinished) router.dismissTo('/');
  }, [isFinished]);

  if (state.step === 'choosing') {
    const label = state.failure ? text.chooseAnother : text.choose;
    return (
      <Screen title={text.title} footer={<Button label={label} onPress={chooseFile} />}>
        {state.failure && <FailureBanner failure={state.failure} />}
        <EmptyState icon={ArchiveRestore} {...text.intro} />
        <Caption align="center" style={{ paddingHorizontal: spacing.md }}>
          {text.hint}
        </Caption>
      </Screen>
    );
  }

  if (state.step === 'previewing') {
    return (
      <Screen title={text.title} footer={<Button label={text.restore} onPress={restore} />}>
        {state.failure && <FailureBanner failure={state.failure} />}
        <BackupPreview manifest={state.backup.reader.manifest} fileName={state.fileName} />
        <TextButton label={text.chooseAnother} onPress={chooseFile} />
      </Screen>
    );
  }

  return (
    <Screen title={text.title}>
      <ProgressCard
        title={state.step === 'checking' ? text.checking : text.restoring}
        progress={progress}
      />
    </Screen>
  );
}
