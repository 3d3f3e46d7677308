import FormSheet from '@components/FormSheet';
import FieldRow from '@components/inputs/FieldRow';
import NumberField from '@components/inputs/NumberField';
import SelectField from '@components/inputs/SelectField';
import SwitchField from '@components/inputs/SwitchField';
import TextField from '@components/inputs/TextField';
import type {Option} from '@components/SegmentedControl';
import toOptions from '@helpers/toOptions';
import useSchemaForm, {type SchemaForm} from '@hooks/useSchemaForm';
import translate from '@locales/translate';
import {TEAM_ROLE_OPTIONS} from '@modules/AccessModule/Helpers/roleLabels';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import {STEP_MESSAGE_LABELS} from '../Helpers/stepMessageLabels';
import {stepFormSchema, type StepValues} from '../Helpers/templateForm';
import useMediaUpload from '../Hooks/useMediaUpload';
import MediaEditor from './MediaEditor';

type Props = Readonly<{
  step: StepValues | undefined;
  onSave(step: StepValues): void;
  onClose(): void;
}>;

const BLANK_STEP: StepValues = {
  title: '',
  notes: '',
  ownerRole: 'surgeon',
  expectedMin: null,
  milestone: false,
  patientMessageKey: null,
  media: [],
};
const MESSAGE_OPTIONS: Option<StepValues['patientMessageKey']>[] = toOptions(
  ['procedure_started', 'closing', 'general_update'] as const,
  STEP_MESSAGE_LABELS,
);

export default function StepForm({step, onSave, onClose}: Props): ReactElement {
  const defaultValues = {
    ...BLANK_STEP,
    ...step,
    patientMessageKey: step?.patientMessageKey ?? 'general_update',
  };
  const upload = useMediaUpload(added =>
    form.setValue('media', [...form.getValues('media'), added], {
      shouldDirty: true,
    }),
  );
  const form: SchemaForm<
    z.input<typeof stepFormSchema>,
    StepValues
  > = useSchemaForm(stepFormSchema, defaultValues, values => {
    onSave({
      ...values,
      patientMessageKey: values.milestone ? values.patientMessageKey : null,
    });
    onClose();
  });
  const {control} = form;
  const [isMilestone, messageKey, media] = useWatch({
    control,
    name: ['milestone', 'patientMessageKey', 'media'],
  });
  return (
    <FormSheet
      title={
        step ? translate('templates.editStep') : translate('templates.addStep')
      }
      form={form}
      submitLabel={translate('common.done')}
      isBusy={upload.isBusy}
      onClose={onClose}>
      <TextField
        control={control}
        name="title"
        label={translate('templates.stepTitle')}
        autoFocus={!step}
      />
      <FieldRow>
        <SelectField
          control={control}
          name="ownerRole"
          label={translate('templates.owner')}
          options={TEAM_ROLE_OPTIONS}
        />
        <NumberField
          control={control}
          name="expectedMin"
          label={translate('booking.minutes')}
        />
      </FieldRow>
      <TextField
        control={control}
        name="notes"
        label={translate('templates.notes')}
        multiline
      />
      <SwitchField
        control={control}
        name="milestone"
        label={translate('journey.milestone')}
        hint={translate('templates.milestoneHint')}
      />
      {isMilestone && (
        <SelectField
          control={control}
          name="patientMessageKey"
          label={translate('templates.message')}
          hint={
            messageKey === 'general_update'
              ? translate('templates.offeredHint')
              : translate('templates.automaticHint')
          }
          options={MESSAGE_OPTIONS}
        />
      )}
      <MediaEditor
        media={media}
        kinds={['photo', 'video']}
        upload={upload}
        onRemove={removed =>
          form.setValue(
            'media',
            media.filter(({mediaId}) => mediaId !== removed),
            {shouldDirty: true},
          )
        }
      />
    </FormSheet>
  );
}
