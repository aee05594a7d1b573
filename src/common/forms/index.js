export {ChoiceField, DateField, SwitchField} from './ChoiceFields';
export {FieldFrame} from './FieldFrame';
export {
  FieldRow,
  FormDialog,
  FormError,
  FormField,
  useSchemaForm,
  useUnsavedChangesGuard,
} from './Form';
export {IntegerField, MoneyField, PercentField} from './NumberFields';
export {SelectField} from './SelectField';
export {SearchField, TextField} from './TextField';
