import useIsWide from '@hooks/useIsWide';
import {useEffect, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import Overlay from './Overlay';
import SheetLayout, {type SheetProps} from './SheetLayout';

/** A choice or a question: a bottom sheet on a phone, and a dialog on a wide screen. */
export default function Sheet(props: SheetProps): ReactElement {
  const isWide = useIsWide();
  // A keyboard left open by the form underneath would cover the sheet's choices.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay
      label={props.title}
      placement={isWide ? 'center' : 'bottom'}
      onClose={props.onClose}>
      <SheetLayout {...props} />
    </Overlay>
  );
}
