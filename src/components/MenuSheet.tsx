import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {IconName} from './AppIcon';
import ListRow from './ListRow';
import Sheet from './Sheet';

type MenuItem = {
  label: string;
  description?: string;
  icon: IconName;
  destructive?: boolean;
  onPress(): void;
};

/** A false item is left out, so that a list can be written with `condition && item`. */
export type MenuItems = readonly (MenuItem | false)[];

type Props = Readonly<{title: string; items: MenuItems; onClose(): void}>;

export default function MenuSheet({
  title,
  items,
  onClose,
}: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items
          .filter(item => item !== false)
          .map(({label, description, icon, destructive, onPress}) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              icon={icon}
              tone={destructive ? 'danger' : undefined}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
