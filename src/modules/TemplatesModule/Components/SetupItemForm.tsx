import FormSheet from '@components/FormSheet';
import FieldRow from '@components/inputs/FieldRow';
import NumberField from '@components/inputs/NumberField';
import SwitchField from '@components/inputs/SwitchField';
import TextField from '@components/inputs/TextField';
import {setupItemInput} from '@core/api/schemas/templates';
import useSchemaForm from '@hooks/useSchemaForm';
import translate from '@locales/translate';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import type {SetupItemValues} from '../Helpers/templateForm';
import useMediaUpload from '../Hooks/useMediaUpload';
import MediaEditor from './MediaEditor';

type Props = Readonly<{
  item: SetupItemValues;
  onSave(item: SetupItemValues): void;
  onClose(): void;
}>;

export default function SetupItemForm({
  item,
  onSave,
  onClose,
}: Props): ReactElement {
  const form = useSchemaForm(setupItemInput, item, values => {
    onSave(values);
    onClose();
  });
  const {control} = form;
  const {field: photoField} = useController({control, name: 'photoId'});
  const upload = useMediaUpload(({mediaId}) => photoField.onChange(mediaId));
  const media = photoField.value
    ? [{mediaId: photoField.value, kind: 'photo' as const}]
    : [];
  return (
    <FormSheet
      title={translate('templates.item')}
      form={form}
      submitLabel={translate('common.done')}
      isBusy={upload.isBusy}
      onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={translate('templates.itemName')}
        autoFocus={!item.name}
      />
      <FieldRow>
        <TextField
          control={control}
          name="section"
          label={translate('templates.section')}
        />
        <NumberField
          control={control}
          name="qty"
          label={translate('templates.quantity')}
        />
      </FieldRow>
      <SwitchField
        control={control}
        name="required"
        label={translate('templates.required')}
        hint={translate('templates.requiredHint')}
      />
      <MediaEditor
        media={media}
        kinds={media.length === 0 ? ['photo'] : []}
        upload={upload}
        onRemove={() => photoField.onChange(null)}
      />
    </FormSheet>
  );
}
