import ActionButton from '@components/ActionButton';
import AppText from '@components/AppText';
import IconAction from '@components/IconAction';
import ListRow from '@components/ListRow';
import SectionCard from '@components/SectionCard';
import {groupBy} from '@core/collections';
import joinDetails from '@helpers/joinDetails';
import type {FormControl} from '@hooks/useSchemaForm';
import translate from '@locales/translate';
import {useState, type ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {View} from 'react-native';
import type {TemplateValues} from '../Helpers/templateForm';
import SetupItemForm from './SetupItemForm';

type Props = Readonly<{control: FormControl<TemplateValues>}>;

export default function SetupItemsCard({control}: Props): ReactElement {
  const items = useFieldArray({control, name: 'setupItems', keyName: 'rowKey'});
  const [editedIndex, setEditedIndex] = useState<number>();
  const sections = groupBy(
    [...items.fields.entries()],
    ([, {section}]) => section,
  );
  return (
    <SectionCard
      title={translate('templates.setup')}
      action={
        <ActionButton
          variant="text"
          icon="plus"
          label={translate('templates.addItem')}
          onPress={() => setEditedIndex(items.fields.length)}
        />
      }>
      {sections.size === 0 && (
        <AppText tone="muted">{translate('templates.noItems')}</AppText>
      )}
      {[...sections].map(([section, entries]) => (
        <View key={section}>
          <AppText variant="labelSmall" tone="muted">
            {section}
          </AppText>
          {entries.map(([index, {rowKey, name, qty, required, photoId}]) => (
            <ListRow
              key={rowKey}
              title={name}
              subtitle={joinDetails(
                translate('templates.quantityValue', {qty}),
                !required && translate('templates.optional'),
                photoId && translate('templates.photo'),
              )}
              onPress={() => setEditedIndex(index)}
              action={
                <IconAction
                  icon="delete-outline"
                  label={translate('common.removeName', {name})}
                  onPress={() => items.remove(index)}
                />
              }
            />
          ))}
        </View>
      ))}
      {editedIndex !== undefined && (
        <SetupItemForm
          item={
            items.fields[editedIndex] ?? {
              section:
                items.fields.at(-1)?.section ??
                translate('templates.defaultSection'),
              name: '',
              qty: 1,
              required: true,
              photoId: null,
            }
          }
          onSave={item =>
            editedIndex < items.fields.length
              ? items.update(editedIndex, item)
              : items.append(item, {shouldFocus: false})
          }
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </SectionCard>
  );
}
