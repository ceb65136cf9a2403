import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/design/Button';
import { EmptyState } from '@/design/EmptyState';
import { IconButton } from '@/design/IconButton';
import { navigateBack } from '@/design/navigateBack';
import { QueryView } from '@/design/QueryView';
import { Screen } from '@/design/Screen';
import { FieldError } from '@/design/TextField';
import { runAction } from '@/features/runtime/actions';
import { useAppContext } from '@/features/runtime/useAppContext';
import { commonText } from '@/i18n/common';

import type { Form } from './useForm';

interface FormScreenProps {
  title: string;
  form: Pick<
    Form<object>,
    'submit' | 'close' | 'isSubmitting' | 'hasSaveFailed' | 'hasFieldErrors'
  >;
  saveLabel?: string;
  /** Adds a Delete button. The form closes once the promise resolves. */
  onDelete?: () => Promise<void>;
  children: ReactNode;
}

/** A form with Close at the top and Save pinned above the keyboard. */
export function FormScreen({ title, form, saveLabel, onDelete, children }: FormScreenProps) {
  const context = useAppContext();
  const deleteButton = onDelete && (
    <IconButton
      icon={Trash}
      label={commonText.delete}
      onPress={() => runAction(context, () => onDelete().then(form.close), commonText.deleteFailed)}
    />
  );
  const footer = (
    <>
      {form.hasSaveFailed && <FieldError message={commonText.saveFailed} />}
      {form.hasFieldErrors && <FieldError message={commonText.fixFields} />}
      <Button
        label={saveLabel ?? commonText.save}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen kind="form" title={title} actions={deleteButton} footer={footer}>
      {children}
    </Screen>
  );
}

interface FormLoaderProps<Data> {
  title: string;
  /** Null data means that the record to edit does not exist. */
  query: ComponentProps<typeof QueryView<Data | null>>['query'];
  children: (data: Data) => ReactNode;
}

/** Draws a form's loading, error and missing-record states until its initial data is there. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>) {
  if (query.data !== undefined && query.data !== null) return children(query.data);
  const closeAction = { label: commonText.done, onPress: navigateBack };
  return (
    <Screen kind="form" title={title}>
      <QueryView query={query} loadingHeight={280}>
        {() => <EmptyState icon={SearchX} {...commonText.entryMissing} action={closeAction} />}
      </QueryView>
    </Screen>
  );
}
