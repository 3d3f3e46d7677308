import AppText from '@components/AppText';
import QueryView from '@components/QueryView';
import SectionCard from '@components/SectionCard';
import SwitchGroup from '@components/SwitchGroup';
import {NOTICE_KINDS, type NoticeKind} from '@core/api/schemas/notices';
import toOptions from '@helpers/toOptions';
import useBackendMutation from '@hooks/useBackendMutation';
import useBackendQuery from '@hooks/useBackendQuery';
import translate from '@locales/translate';
import type {ReactElement} from 'react';
import usePushRegistration from '../Hooks/usePushRegistration';

const KIND_LABELS: Record<NoticeKind, string> = {
  assigned: translate('notices.kind.assigned'),
  removed: translate('notices.kind.removed'),
  moved: translate('notices.kind.moved'),
  cancelled: translate('notices.kind.cancelled'),
};

export default function NotificationPreferencesCard(): ReactElement {
  const query = useBackendQuery(
    'getNotificationPreferences',
    {},
    {topics: ['notices']},
  );
  const update = useBackendMutation('saveNotificationPreferences', ['notices']);
  const isPushAvailable = usePushRegistration().data;
  const invertKinds = (kinds: readonly NoticeKind[]): NoticeKind[] =>
    NOTICE_KINDS.filter(kind => !kinds.includes(kind));
  return (
    <SectionCard title={translate('notices.preferences')}>
      <QueryView query={query}>
        {({mutedKinds}) => (
          <SwitchGroup
            options={toOptions(NOTICE_KINDS, KIND_LABELS)}
            savedValues={invertKinds(mutedKinds)}
            onSave={kinds =>
              update.mutateAsync({body: {mutedKinds: invertKinds(kinds)}})
            }
          />
        )}
      </QueryView>
      <AppText variant="bodySmall" tone="muted">
        {isPushAvailable
          ? translate('notices.badgeHint')
          : translate('notices.pushUnavailable')}
      </AppText>
    </SectionCard>
  );
}
