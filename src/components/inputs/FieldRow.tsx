import {layout} from '@styles/layout';
import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Row from '../Row';

const MIN_FIELD_WIDTH = 140;

/** Puts fields side by side in equal widths. With large type they wrap instead. */
export default function FieldRow({
  children,
}: Readonly<PropsWithChildren>): ReactElement {
  const {fontScale} = useWindowDimensions();
  return (
    <Row wrap align="flex-start">
      {Children.map(
        children,
        child =>
          child && (
            <View
              style={[layout.fill, {minWidth: MIN_FIELD_WIDTH * fontScale}]}>
              {child}
            </View>
          ),
      )}
    </Row>
  );
}
