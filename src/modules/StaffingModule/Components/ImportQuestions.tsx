import Callout from '@components/Callout';
import Column from '@components/Column';
import ExpandToggle from '@components/ExpandToggle';
import FieldRow from '@components/inputs/FieldRow';
import Select from '@components/inputs/Select';
import SegmentedControl, {type Option} from '@components/SegmentedControl';
import SwitchRow from '@components/SwitchRow';
import {
  IMPORT_FIELDS,
  type DateOrder,
  type ImportField,
  type ImportOptions,
  type ImportPreview,
} from '@core/api/schemas/imports';
import translate from '@locales/translate';
import {ROLE_LABELS} from '@modules/AccessModule/Helpers/roleLabels';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import UnknownNames from './UnknownNames';

type Props = Readonly<{
  preview: ImportPreview;
  options: ImportOptions;
  onChange(changes: Partial<ImportOptions>): void;
}>;

const NO_COLUMN = -1;

const FIELD_LABELS: Record<ImportField, string> = {
  patientName: translate('staffing.import.patientName'),
  patientGivenName: translate('staffing.import.givenName'),
  mrn: translate('patients.mrn'),
  procedure: translate('cases.procedure'),
  surgeon: ROLE_LABELS.surgeon,
  room: translate('cases.room'),
  date: translate('common.date'),
  start: translate('booking.start'),
  duration: translate('staffing.import.duration'),
  end: translate('staffing.import.end'),
};

const DATE_ORDER_OPTIONS: Option<DateOrder>[] = [
  {value: 'month_first', label: translate('staffing.import.monthFirst')},
  {value: 'day_first', label: translate('staffing.import.dayFirst')},
];

export default function ImportQuestions({
  preview,
  options,
  onChange,
}: Props): ReactElement {
  const {headings, missingFields, ambiguousDate, unknownNames, changes} =
    preview;
  const [isExpanded, setIsExpanded] = useState(missingFields.length > 0);
  const columns = options.columns ?? preview.columns;
  const columnOptions = [
    {value: NO_COLUMN, label: translate('staffing.import.noColumn')},
    ...headings
      .map((label, value) => ({value, label}))
      .filter(({label}) => label),
  ];
  return (
    <View>
      <ExpandToggle
        label={translate('staffing.import.columns')}
        isExpanded={isExpanded}
        onChange={setIsExpanded}
      />
      {isExpanded && (
        <FieldRow>
          {IMPORT_FIELDS.map(field => (
            <Select
              key={field}
              label={FIELD_LABELS[field]}
              options={columnOptions}
              value={columns[field] ?? NO_COLUMN}
              error={
                missingFields.includes(field)
                  ? translate('staffing.import.chooseColumn')
                  : undefined
              }
              onChange={index =>
                onChange({
                  columns: {
                    ...columns,
                    [field]: index === NO_COLUMN ? undefined : index,
                  },
                })
              }
            />
          ))}
        </FieldRow>
      )}
      {unknownNames.length > 0 && (
        <UnknownNames
          unknownNames={unknownNames}
          onMatch={match => onChange({matches: [match, ...options.matches]})}
        />
      )}
      <Column gap="sm">
        {ambiguousDate ? (
          <Callout
            tone="warning"
            title={translate('staffing.import.dateQuestion', {
              date: ambiguousDate,
            })}
          />
        ) : null}
        {ambiguousDate || options.dateOrder ? (
          <SegmentedControl
            label={translate('staffing.import.dateOrder')}
            options={DATE_ORDER_OPTIONS}
            value={options.dateOrder}
            onChange={dateOrder => onChange({dateOrder})}
          />
        ) : null}
      </Column>
      {(!options.includesMoves || changes.some(({movedFrom}) => movedFrom)) && (
        <SwitchRow
          title={translate('staffing.import.includeMoves')}
          value={options.includesMoves}
          onChange={includesMoves => onChange({includesMoves})}
        />
      )}
    </View>
  );
}
