import type {IconName} from '@components/AppIcon';
import CardList from '@components/CardList';
import EmptyState from '@components/EmptyState';
import ListRow from '@components/ListRow';
import StatusChip from '@components/StatusChip';
import type {Notice, NoticeKind} from '@core/api/schemas/notices';
import useBackendMutation from '@hooks/useBackendMutation';
import translate from '@locales/translate';
import useFacilityTime from '@modules/AccessModule/Hooks/useFacilityTime';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';

type Props = Readonly<{notices: readonly Notice[]}>;

const NOTICE_ICONS: Record<NoticeKind, IconName> = {
  assigned: 'account-plus-outline',
  removed: 'account-minus-outline',
  moved: 'clock-edit-outline',
  cancelled: 'cancel',
};

export default function NoticeList({notices}: Props): ReactElement {
  const navigation = useNavigation();
  const {formatDateTime} = useFacilityTime();
  const {mutate: markRead} = useBackendMutation('markNoticesRead', ['notices']);
  // Opening the list clears the badge, but what was unread stays marked until the member leaves.
  const [previouslyReadIds] = useState(
    () => new Set(notices.filter(({isRead}) => isRead).map(({id}) => id)),
  );
  const latestUnreadAt = notices.find(({isRead}) => !isRead)?.createdAt;

  useEffect(() => {
    if (latestUnreadAt) {
      markRead({body: {upTo: latestUnreadAt}});
    }
  }, [latestUnreadAt, markRead]);

  return (
    <CardList
      items={notices}
      emptyState={
        <EmptyState
          icon="bell-outline"
          title={translate('notices.empty')}
          message={translate('notices.emptyHint')}
        />
      }
      renderItem={({
        id,
        kinds: [kind = 'moved'],
        text,
        caseId,
        date,
        createdAt,
      }) => (
        <ListRow
          icon={NOTICE_ICONS[kind]}
          title={text}
          subtitle={formatDateTime(createdAt)}
          trailing={
            !previouslyReadIds.has(id) && (
              <StatusChip
                tone="brand"
                icon="circle-medium"
                label={translate('common.new')}
              />
            )
          }
          onPress={() =>
            caseId
              ? navigation.navigate('CaseDetail', {caseId})
              : navigation.navigate('Today', {date})
          }
        />
      )}
    />
  );
}
