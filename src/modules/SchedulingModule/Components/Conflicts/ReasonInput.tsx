import OutlinedInput from '@components/inputs/OutlinedInput';
import translate from '@locales/translate';
import type {ReactElement} from 'react';

type Props = Readonly<{onChange(reason: string): void}>;

export default function ReasonInput({onChange}: Props): ReactElement {
  return (
    <OutlinedInput
      label={translate('booking.confirmReason')}
      maxLength={300}
      error={undefined}
      onChangeText={onChange}
    />
  );
}
