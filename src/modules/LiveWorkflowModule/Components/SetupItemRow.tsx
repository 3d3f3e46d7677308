import AppIcon from '@components/AppIcon';
import ListRow from '@components/ListRow';
import Row from '@components/Row';
import Touchable from '@components/Touchable';
import type {SetupCheck} from '@core/api/schemas/cases';
import type {SetupItem} from '@core/api/schemas/templates';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import MediaThumbnail from '@modules/TemplatesModule/Components/MediaThumbnail';
import {layout} from '@styles/layout';
import {useAppTheme} from '@styles/theme';
import {memo, type ReactElement} from 'react';

type Props = Readonly<{
  item: SetupItem;
  check: SetupCheck | undefined;
  onChange(itemId: string, checked: boolean): void;
}>;

function SetupItemRow({item, check, onChange}: Props): ReactElement {
  const {colors} = useAppTheme();
  const {formatTime} = useFacilityTime();
  const {id, name, qty, required, photoId} = item;
  const isChecked = check?.checked ?? false;
  return (
    <Row>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(id, !isChecked)}
        style={layout.fill}>
        <ListRow
          leading={
            <AppIcon
              name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
              size={28}
              color={isChecked ? colors.primary : undefined}
            />
          }
          title={name}
          subtitle={joinDetails(
            translate('templates.quantityValue', {qty}),
            !required && translate('templates.optional'),
            check?.checked && `${check.byMemberName}, ${formatTime(check.at)}`,
          )}
        />
      </Touchable>
      {photoId ? (
        <MediaThumbnail
          media={{mediaId: photoId, kind: 'photo'}}
          size={48}
          title={name}
        />
      ) : null}
    </Row>
  );
}

export default memo(SetupItemRow);
