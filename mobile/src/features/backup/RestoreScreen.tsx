import { router } from 'expo-router';
import { useNavigationState, usePreventRemove } from 'expo-router/react-navigation';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useEffect } from 'react';

import { Caption } from '@/design/AppText';
import { Banner } from '@/design/Banner';
import { Button, TextButton } from '@/design/Button';
import { EmptyState } from '@/design/EmptyState';
import { Screen } from '@/design/Screen';
import { spacing } from '@/design/tokens';
import { ProgressScreen } from '@/features/transfer/ProgressScreen';
import { restoreText as text, type RestoreFailure } from '@/i18n/backup';

import { BackupPreview } from './BackupPreview';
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

/** On a new phone, onboarding leaves the stack only after the navigator renders with the profile. */
function useReturnToToday(isRequested: boolean): void {
  const isOnboarding = useNavigationState(({ routeNames }) => routeNames.includes('onboarding'));
  useEffect(() => {
    if (!isRequested || isOnboarding) return;
    // The first call closes this screen in the root stack, the second those in the main stack.
    if (router.canGoBack()) router.dismissAll();
    router.dismissTo('/');
  }, [isRequested, isOnboarding]);
}

export function RestoreScreen() {
  const { state, operation, chooseFile, confirmRestore } = useRestore();
  usePreventRemove(state.step === 'restoring', operation.cancel);
  useReturnToToday(state.step === 'restored');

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
      <Screen title={text.title} footer={<Button label={text.restore} onPress={confirmRestore} />}>
        {state.failure && <FailureBanner failure={state.failure} />}
        <BackupPreview manifest={state.backup.reader.manifest} fileName={state.fileName} />
        <TextButton label={text.chooseAnother} onPress={chooseFile} />
      </Screen>
    );
  }

  const heading = state.step === 'checking' ? text.checking : text.restoring;
  return <ProgressScreen title={text.title} heading={heading} operation={operation} />;
}
