import CardList from '@components/CardList';
import EmptyState from '@components/EmptyState';
import ListRow from '@components/ListRow';
import SearchBox from '@components/SearchBox';
import StatusChip from '@components/StatusChip';
import type {TemplateSummary} from '@core/api/schemas/templates';
import {sortBy} from '@core/collections';
import {matchesSearch} from '@core/rules/searchText';
import formatMinutes from '@helpers/formatMinutes';
import joinDetails from '@helpers/joinDetails';
import translate from '@locales/translate';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

type Props = Readonly<{templates: readonly TemplateSummary[]}>;

export default function TemplateList({templates}: Props): ReactElement {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  if (templates.length === 0) {
    return (
      <EmptyState
        icon="clipboard-list-outline"
        title={translate('templates.empty')}
        message={translate('templates.emptyHint')}
      />
    );
  }
  return (
    <CardList
      items={sortBy(
        templates.filter(({name, procedureType, surgeonName}) =>
          matchesSearch(`${name} ${procedureType} ${surgeonName}`, search),
        ),
        ({archived}) => archived,
      )}
      header={
        <SearchBox label={translate('templates.search')} onChange={setSearch} />
      }
      emptyState={
        <EmptyState
          icon="magnify"
          title={translate('templates.noMatches')}
          message={translate('templates.noMatchesHint')}
        />
      }
      renderItem={({id, name, surgeonName, expectedMin, version, archived}) => (
        <ListRow
          hasChevron
          icon="clipboard-list-outline"
          title={name}
          subtitle={joinDetails(
            surgeonName,
            formatMinutes(expectedMin),
            translate('templates.version', {version}),
          )}
          trailing={
            archived && (
              <StatusChip
                tone="neutral"
                icon="archive-outline"
                label={translate('templates.archived')}
              />
            )
          }
          onPress={() =>
            navigation.navigate('TemplateEditor', {templateId: id})
          }
        />
      )}
    />
  );
}
