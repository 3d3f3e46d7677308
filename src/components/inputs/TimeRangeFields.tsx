import translate from '@locales/translate';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import type {FieldProps} from './FieldProps';
import FieldRow from './FieldRow';
import TimeField from './TimeField';

type Props<Values extends FieldValues> = Readonly<{
  control: FieldProps<Values, string>['control'];
  startName: FieldProps<Values, string>['name'];
  endName: FieldProps<Values, string>['name'];
}>;

export default function TimeRangeFields<Values extends FieldValues>({
  control,
  startName,
  endName,
}: Props<Values>): ReactElement {
  return (
    <FieldRow>
      <TimeField
        control={control}
        name={startName}
        label={translate('common.from')}
      />
      <TimeField
        control={control}
        name={endName}
        label={translate('common.until')}
      />
    </FieldRow>
  );
}
