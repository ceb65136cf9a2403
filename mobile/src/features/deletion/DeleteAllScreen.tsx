import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { AppText } from '@/design/AppText';
import { Banner } from '@/design/Banner';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { IconBadge } from '@/design/IconBadge';
import { Row } from '@/design/layout';
import { ListCard, ListRow } from '@/design/List';
import { Screen } from '@/design/Screen';
import { FieldError, TextField } from '@/design/TextField';
import type { AppContext } from '@/features/runtime/appContext';
import { useAppContext } from '@/features/runtime/useAppContext';
import { commonText } from '@/i18n/common';
import { deletionText as text } from '@/i18n/deletion';

import { deleteAllData, eraseRemainingData } from './deleteAllData';

/** Outlives the screen, which closes as soon as the profile is gone. */
async function deleteAndReport(context: AppContext): Promise<void> {
  const retryDialog = {
    ...text.incomplete,
    confirmLabel: commonText.retry,
    cancelLabel: commonText.close,
  };
  let outcome = await deleteAllData(context);
  while (outcome === 'incomplete') {
    if (!(await context.requestConfirmation(retryDialog))) return;
    outcome = await eraseRemainingData(context);
  }
  context.showToast({ message: text.deleted });
}

export function DeleteAllScreen() {
  const context = useAppContext();
  const [typedText, setTypedText] = useState('');
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');

  function startDeletion(): void {
    setStatus('deleting');
    deleteAndReport(context).catch(() => setStatus('failed'));
  }

  const footer = (
    <>
      {status === 'failed' && <FieldError message={text.failed} />}
      <Button
        label={text.confirm}
        variant="danger"
        isBusy={status === 'deleting'}
        isDisabled={typedText.trim().toUpperCase() !== text.confirmationWord}
        onPress={startDeletion}
      />
    </>
  );

  return (
    <Screen title={text.title} footer={footer}>
      <Card>
        <Row gap="gap">
          <IconBadge icon={Trash} accent="rose" size={44} />
          <AppText variant="title" role="heading">
            {text.heading}
          </AppText>
        </Row>
        <AppText tone="mutedText">{text.message}</AppText>
        <TextField
          label={text.fieldLabel}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
      <Banner message={text.subscription} />
      <ListCard>
        <ListRow
          icon={Archive}
          title={text.backUpFirst}
          subtitle={text.backUpHint}
          onPress={() => router.dismissTo('/settings/data')}
        />
      </ListCard>
    </Screen>
  );
}
