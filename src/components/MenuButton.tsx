import useDisclosure from '@hooks/useDisclosure';
import type {ReactElement} from 'react';
import IconAction from './IconAction';
import MenuSheet, {type MenuItems} from './MenuSheet';

type Props = Readonly<{label: string; items: MenuItems}>;

export default function MenuButton({label, items}: Props): ReactElement | null {
  const menu = useDisclosure();
  if (!items.some(Boolean)) {
    return null;
  }
  return (
    <>
      <IconAction icon="dots-vertical" label={label} onPress={menu.open} />
      {menu.isOpen && (
        <MenuSheet title={label} items={items} onClose={menu.close} />
      )}
    </>
  );
}
