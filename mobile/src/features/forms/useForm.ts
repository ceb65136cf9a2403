import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { ValidationError, type FieldErrors } from '@/core/validation';
import { navigateBack } from '@/design/navigateBack';
import { useAppContext } from '@/features/runtime/useAppContext';
import { commonText } from '@/i18n/common';

import { useValidationMessages } from './useValidationMessages';

interface FormOptions<Values> {
  initialValues: Values;
  /** Builds the record from `values` and returns `getFieldErrors` of its core schema. */
  validate: (values: Values) => FieldErrors;
  /** Resolves to true once saved, which closes the form, or to false when the user cancels. */
  save: (values: Values) => Promise<boolean>;
}

/** Asks before the screen closes while `hasChanges`. The returned function closes at once. */
function useDiscardGuard(hasChanges: boolean): () => void {
  const { requestConfirmation } = useAppContext();
  const navigation = useNavigation();
  const isClosingRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isClosingRef.current) return navigation.dispatch(data.action);
    void requestConfirmation({ ...commonText.discard, isDestructive: true }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return function closeForm() {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    navigateBack();
  };
}

/** The state of a form that fills one screen. A failed save keeps the typed values. */
export function useForm<Values extends FormikValues>(options: FormOptions<Values>) {
  const messages = useValidationMessages();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  // A ref, because a second tap can arrive before the render that disables the button.
  const isSubmitLockedRef = useRef(false);

  const formik = useFormik<Values>({
    initialValues: options.initialValues,
    validate: (values) => options.validate(values),
    validateOnChange: false,
    onSubmit: options.save,
  });
  const close = useDiscardGuard(formik.dirty);
  const fieldErrors = formik.submitCount > 0 ? (formik.errors as FieldErrors) : {};

  async function submitForm(): Promise<void> {
    if (isSubmitLockedRef.current) return;
    isSubmitLockedRef.current = true;
    setHasSaveFailed(false);
    try {
      if (await formik.submitForm()) return close();
    } catch (error) {
      if (error instanceof ValidationError) {
        formik.setErrors(error.fieldErrors as FormikErrors<Values>);
      } else {
        setHasSaveFailed(true);
      }
    }
    isSubmitLockedRef.current = false;
  }

  const { setFieldValue, validateForm, values, submitCount } = formik;
  const updateValues = useCallback(
    (changes: Partial<Values>) => {
      for (const [name, value] of Object.entries(changes)) void setFieldValue(name, value);
    },
    [setFieldValue],
  );

  // Errors show only after a submit, so typing before one validates nothing.
  const revalidateForm = useEffectEvent(() => {
    if (submitCount > 0) void validateForm();
  });
  useEffect(() => revalidateForm(), [values]);

  return {
    values,
    /** Has a stable identity, so memoized fields can depend on it. */
    updateValues,
    /** Returns the message for a field of the validated record, after the first submit. */
    getError(fieldPath: string): string | undefined {
      const code = fieldErrors[fieldPath];
      return code && messages[code];
    },
    hasFieldErrors: Object.keys(fieldErrors).length > 0,
    hasSaveFailed,
    isSubmitting: formik.isSubmitting,
    submit: () => void submitForm(),
    /** Closes without asking about unsaved changes. */
    close,
  };
}

export type Form<Values extends FormikValues> = ReturnType<typeof useForm<Values>>;
