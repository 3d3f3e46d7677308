import FormSheet from '@components/FormSheet';
import DateField from '@components/inputs/DateField';
import FieldRow from '@components/inputs/FieldRow';
import SelectField from '@components/inputs/SelectField';
import TimeField from '@components/inputs/TimeField';
import {createFieldError} from '@core/api/ApiError';
import {timeOfDayInput} from '@core/api/schemas/availability';
import {
  MILESTONES,
  type CaseDetail,
  type Milestone,
} from '@core/api/schemas/cases';
import {dateInput} from '@core/api/schemas/primitives';
import {sortBy} from '@core/collections';
import {getMilestoneTime} from '@core/rules/journey/progress';
import {toInstant} from '@core/rules/spans';
import {findInstants, toWallTime} from '@core/rules/zonedTime';
import useBackendMutation from '@hooks/useBackendMutation';
import useSchemaForm from '@hooks/useSchemaForm';
import useServices from '@hooks/useServices';
import translate from '@locales/translate';
import useProfile from '@modules/AccessModule/Hooks/useProfile';
import {nanoid} from '@reduxjs/toolkit';
import type {ReactElement} from 'react';
import {z} from 'zod';
import {MILESTONE_LABELS} from '../Helpers/milestoneLabels';

type Props = Readonly<{
  detail: CaseDetail;
  latestMilestone: Milestone;
  onClose(): void;
}>;

const correctionSchema = z.object({
  milestone: z.enum(MILESTONES),
  date: dateInput,
  time: timeOfDayInput,
});

export default function CorrectTimeForm({
  detail,
  latestMilestone,
  onClose,
}: Props): ReactElement {
  const {timezone} = useProfile().facility;
  const {clock} = useServices();
  const correction = useBackendMutation('correctMilestone', ['cases']);
  const getRecordedAt = (milestone: Milestone): string =>
    getMilestoneTime(detail, milestone) ?? detail.plannedStart;
  const getRecordedValues = (
    milestone: Milestone,
  ): z.input<typeof correctionSchema> => ({
    milestone,
    ...toWallTime(getRecordedAt(milestone), timezone),
  });

  const form = useSchemaForm(
    correctionSchema,
    getRecordedValues(latestMilestone),
    async ({milestone, ...wallTime}) => {
      // When the clocks go back, the occurrence nearest to the recorded time is the one meant.
      const [correctedAt] = sortBy(findInstants(wallTime, timezone), instant =>
        Math.abs(instant - Date.parse(getRecordedAt(milestone))),
      );
      if (correctedAt === undefined) {
        throw createFieldError('time', translate('booking.skippedTime'));
      }
      await correction.mutateAsync({
        params: {caseId: detail.id},
        body: {
          actionId: nanoid(),
          at: toInstant(clock.now()),
          milestone,
          correctedAt: toInstant(correctedAt),
        },
      });
      onClose();
    },
  );
  const options = MILESTONES.filter(milestone =>
    getMilestoneTime(detail, milestone),
  ).map(value => ({value, label: MILESTONE_LABELS[value].name}));
  return (
    <FormSheet
      title={translate('journey.correct')}
      subtitle={translate('journey.correctHint')}
      form={form}
      onClose={onClose}>
      <SelectField
        control={form.control}
        name="milestone"
        label={translate('journey.milestone')}
        options={options}
        onSelect={milestone => form.reset(getRecordedValues(milestone))}
      />
      <FieldRow>
        <DateField
          control={form.control}
          name="date"
          label={translate('common.date')}
        />
        <TimeField
          control={form.control}
          name="time"
          label={translate('common.time')}
        />
      </FieldRow>
    </FormSheet>
  );
}
