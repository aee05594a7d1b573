import {longTextField} from '@tillwell/core';
import {FormDialog, FormField, useSchemaForm} from 'common/forms';
import {Text} from 'common/Text';
import {useServiceMutation} from 'hooks/useService';
import {useLocalization} from 'localization';
import {z} from 'zod';

const resolutionSchema = z.object({note: longTextField});

export function ResolveDialog({actorId, reviewKey, subtitle, onClose}) {
  const {t} = useLocalization();
  const {mutateAsync: resolveItem} = useServiceMutation(
    'review',
    'resolveReviewItem',
  );
  const form = useSchemaForm({
    schema: resolutionSchema,
    defaultValues: {note: ''},
    async onSubmit({note}) {
      await resolveItem({actorId, reviewKey, note});
      onClose(true);
    },
  });
  return (
    <FormDialog
      form={form}
      title={t('review.resolve')}
      subtitle={subtitle}
      submitTitle={t('review.resolve')}
      onClose={onClose}>
      <Text color="textSecondary">{t('review.resolveMessage')}</Text>
      <FormField
        form={form}
        name="note"
        label={t('review.note')}
        isOptional
        multiline
      />
    </FormDialog>
  );
}
