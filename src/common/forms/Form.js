import {zodResolver} from '@hookform/resolvers/zod';
import {usePreventRemove, useNavigation} from '@react-navigation/native';
import {useCallGuard} from 'hooks/useExclusiveCallback';
import {useLocalization} from 'localization';
import {Children, memo, useEffect} from 'react';
import {useController, useForm, useFormState} from 'react-hook-form';
import {useLayout} from 'theme';
import {Banner} from '../Badge';
import {useDialogs} from '../dialogs/context';
import {Dialog} from '../dialogs/Dialog';
import {Column, Row} from '../Stack';
import {TextField} from './TextField';

/**
 * A react-hook-form form on a zod `schema`, with `submit()`. What `onSubmit`
 * throws appears beside the field that it names, or else in FormError.
 */
export function useSchemaForm({schema, defaultValues, onSubmit}) {
  const {formatError} = useLocalization();
  const form = useForm({resolver: zodResolver(schema), defaultValues});

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      const field = error.details?.field;
      form.setError(field in defaultValues ? field : 'root.submit', {
        type: 'submit',
        message: formatError(error),
      });
    }
  }

  const submit = useCallGuard(() => form.handleSubmit(submitValues)());

  return {...form, submit};
}

function ControlledField({
  control,
  name,
  component: Field = TextField,
  ...props
}) {
  const {formatError} = useLocalization();
  const {field, fieldState} = useController({control, name});
  const {error} = fieldState;
  const message =
    error &&
    (error.type === 'submit'
      ? error.message
      : formatError({code: error.message}, 'invalidValue'));
  return (
    <Field
      value={field.value}
      onChange={field.onChange}
      error={message}
      {...props}
    />
  );
}

// A form renders again just after it has mounted, and its fields need not follow.
const MemoizedField = memo(ControlledField);

/** Binds `component` (a field; TextField by default) to `name` in `form`. */
export function FormField({form, ...props}) {
  return <MemoizedField control={form.control} {...props} />;
}

export function FormError({form}) {
  const {t} = useLocalization();
  const {errors} = useFormState({control: form.control});
  const {root, ...fieldErrors} = errors;
  // In a long form the invalid field may be scrolled out of view.
  const isLongFormInvalid =
    Object.keys(fieldErrors).length > 0 &&
    Object.keys(form.getValues()).length > 5;
  const message =
    root?.submit?.message ?? (isLongFormInvalid && t('common.checkFields'));
  return message ? <Banner tone="danger" message={message} /> : null;
}

/** Fields side by side, or stacked on a phone. */
export function FieldRow({children}) {
  const {isPhone} = useLayout();
  return isPhone ? (
    <Column gap={16}>{children}</Column>
  ) : (
    <Row gap={16} align="flex-start">
      {Children.map(
        children,
        child => child && <Column isFlexible>{child}</Column>,
      )}
    </Row>
  );
}

/** A Dialog with Cancel and Save that asks before it drops typed text. `summary` stays in view. */
export function FormDialog({
  form,
  submitTitle,
  submitVariant = 'primary',
  extraActions = [],
  summary,
  onClose,
  children,
  ...dialogProps
}) {
  const {t} = useLocalization();
  const {confirmDiscard} = useDialogs();
  const {isDirty, isSubmitting} = useFormState({control: form.control});

  async function cancel() {
    if (!isSubmitting && (!isDirty || (await confirmDiscard()))) {
      onClose();
    }
  }

  return (
    <Dialog
      {...dialogProps}
      onClose={cancel}
      notice={
        <>
          {summary}
          <FormError form={form} />
        </>
      }
      actions={[
        ...extraActions,
        {title: t('common.cancel'), onPress: cancel},
        {
          title: submitTitle ?? t('common.save'),
          variant: submitVariant,
          isLoading: isSubmitting,
          onPress: form.submit,
        },
      ]}>
      {children}
    </Dialog>
  );
}

/** For input on a screen: asks before navigation or another selection drops it. */
export function useUnsavedChangesGuard(isDirty) {
  const navigation = useNavigation();
  const {confirmDiscard, unsavedForms} = useDialogs();

  usePreventRemove(isDirty, async ({data}) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    const token = {};
    if (isDirty) {
      unsavedForms.add(token);
    }
    return () => {
      unsavedForms.delete(token);
    };
  }, [isDirty, unsavedForms]);
}
