import ActionButton from '@components/ActionButton';
import Callout from '@components/Callout';
import Column from '@components/Column';
import LeaveGuard from '@components/LeaveGuard';
import PageFooter from '@components/PageFooter';
import SectionHeading from '@components/SectionHeading';
import {
  DEFAULT_CASE_MIN,
  DEFAULT_REQUIRED_ROLES,
  type Template,
} from '@core/api/schemas/templates';
import useBackendMutation from '@hooks/useBackendMutation';
import useSchemaForm from '@hooks/useSchemaForm';
import useSnackbar from '@hooks/useSnackbar';
import translate from '@locales/translate';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import {useNavigation} from '@react-navigation/native';
import {layout, spacing} from '@styles/layout';
import {useEffect, useState, type ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {templateFormSchema} from '../Helpers/templateForm';
import RequiredRolesCard from './RequiredRolesCard';
import SetupItemsCard from './SetupItemsCard';
import StepForm from './StepForm';
import StepRow from './StepRow';
import TemplateBasicsCard from './TemplateBasicsCard';

type Props = Readonly<{template?: Template}>;

export default function TemplateEditor({template}: Props): ReactElement {
  const navigation = useNavigation();
  const {member} = useProfile();
  const {showMessage} = useSnackbar();
  const creation = useBackendMutation('createTemplate', ['templates']);
  const update = useBackendMutation('updateTemplate', ['templates']);
  const [editedVersion, setEditedVersion] = useState(template?.version);
  const [editedStepIndex, setEditedStepIndex] = useState<number>();
  const blankValues = {
    name: '',
    procedureType: '',
    expectedMin: DEFAULT_CASE_MIN,
    surgeonId: member.role === 'surgeon' ? member.id : '',
    requiredRoles: DEFAULT_REQUIRED_ROLES,
    steps: [],
    setupItems: [],
  };

  const form = useSchemaForm(
    templateFormSchema,
    template ?? blankValues,
    async body => {
      const {name, version} = await (template
        ? update.mutateAsync({
            params: {templateId: template.id},
            body: {...body, version: editedVersion},
          })
        : creation.mutateAsync({body}));
      showMessage(translate('templates.saved', {name, version}));
    },
  );
  const {control, reset} = form;
  const {isDirty, isSubmitting, errors} = form.formState;
  const steps = useFieldArray({control, name: 'steps', keyName: 'rowKey'});
  const isSaved = creation.isSuccess || update.isSuccess;

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  // The editor may have opened on a cached version. A newer one replaces it unless editing has begun.
  useEffect(() => {
    if (template && template.version !== editedVersion && !isDirty) {
      reset(template);
      setEditedVersion(template.version);
    }
  }, [template, editedVersion, isDirty, reset]);

  return (
    <>
      <DraggableFlatList
        data={steps.fields}
        keyExtractor={({rowKey}) => rowKey}
        onDragEnd={({from, to}) => steps.move(from, to)}
        keyboardShouldPersistTaps="handled"
        containerStyle={layout.fill}
        contentContainerStyle={layout.page}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <TemplateBasicsCard control={control} />
            <SectionHeading title={translate('templates.steps')} />
          </Column>
        }
        renderItem={({item, drag, isActive}) => {
          const index = steps.fields.findIndex(
            ({rowKey}) => rowKey === item.rowKey,
          );
          return (
            <StepRow
              step={item}
              index={index}
              stepCount={steps.fields.length}
              isDragged={isActive}
              onDragStart={drag}
              onEdit={() => setEditedStepIndex(index)}
              onMove={offset => steps.move(index, index + offset)}
              onDelete={() => steps.remove(index)}
            />
          );
        }}
        ListFooterComponent={
          <Column gap="md">
            {steps.fields.length > 0 &&
              !steps.fields.some(
                ({patientMessageKey}) =>
                  patientMessageKey === 'procedure_started',
              ) && (
                <Callout
                  tone="neutral"
                  message={translate('templates.noIncisionStep')}
                />
              )}
            <ActionButton
              variant="outlined"
              icon="plus"
              label={translate('templates.addStep')}
              onPress={() => setEditedStepIndex(steps.fields.length)}
            />
            <SetupItemsCard control={control} />
            <RequiredRolesCard control={control} />
          </Column>
        }
      />
      <PageFooter>
        {Object.keys(errors).length > 0 && (
          <Callout tone="danger" message={Object.values(errors)[0]?.message} />
        )}
        <ActionButton
          size="large"
          label={translate('templates.save')}
          loading={isSubmitting}
          disabled={template && !isDirty}
          onPress={form.submit}
        />
      </PageFooter>
      {editedStepIndex !== undefined && (
        <StepForm
          step={steps.fields[editedStepIndex]}
          onSave={step =>
            editedStepIndex < steps.fields.length
              ? steps.update(editedStepIndex, step)
              : steps.append(step, {shouldFocus: false})
          }
          onClose={() => setEditedStepIndex(undefined)}
        />
      )}
      <LeaveGuard hasUnsavedWork={isDirty && !isSaved} />
    </>
  );
}

const styles = StyleSheet.create({header: {marginBottom: spacing.sm}});
