import AppText from '@components/AppText';
import InitialsAvatar from '@components/InitialsAvatar';
import ListRow from '@components/ListRow';
import Row from '@components/Row';
import SectionCard from '@components/SectionCard';
import StatusChip from '@components/StatusChip';
import type {CaseDetail} from '@core/api/schemas/cases';
import type {TemplateStep} from '@core/api/schemas/templates';
import {getActiveStepEvent} from '@core/rules/journey/progress';
import useIsWide from '@hooks/useIsWide';
import useNow from '@hooks/useNow';
import translate from '@locales/translate';
import {ROLE_LABELS} from '@modules/AccessModule/Helpers/roleLabels';
import MediaThumbnail from '@modules/TemplatesModule/Components/MediaThumbnail';
import type {ReactElement} from 'react';
import getStepOwnerNames from '../Helpers/getStepOwnerNames';
import StepTimer from './StepTimer';

type Props = Readonly<{detail: CaseDetail; step: TemplateStep}>;

export default function CurrentStepCard({detail, step}: Props): ReactElement {
  const now = useNow();
  const isWide = useIsWide();
  const activeEvent = getActiveStepEvent(detail);
  const ownerNames = getStepOwnerNames(detail, step, now);
  return (
    <SectionCard>
      <Row spread wrap>
        <AppText variant="titleSmall" tone="muted">
          {translate('workflow.stepPosition', {
            order: step.order,
            count: detail.steps.length,
          })}
        </AppText>
        {activeEvent ? (
          <StepTimer
            startedAt={activeEvent.startedAt}
            expectedMin={step.expectedMin}
          />
        ) : (
          <StatusChip
            tone="neutral"
            icon="pause"
            label={translate('workflow.waiting')}
          />
        )}
      </Row>
      <AppText
        role="heading"
        aria-live="polite"
        variant="displaySmall"
        maxFontSizeMultiplier={1.4}>
        {step.title}
      </AppText>
      <ListRow
        leading={
          <InitialsAvatar
            name={ownerNames || '?'}
            tone={ownerNames ? 'brand' : 'warning'}
          />
        }
        title={ownerNames || translate('cases.unassigned')}
        subtitle={ROLE_LABELS[step.ownerRole]}
      />
      {step.notes ? <AppText variant="bodyLarge">{step.notes}</AppText> : null}
      {step.media.length > 0 && (
        <Row wrap>
          {step.media.map(media => (
            <MediaThumbnail
              key={media.mediaId}
              media={media}
              size={isWide ? 220 : 144}
              title={step.title}
            />
          ))}
        </Row>
      )}
    </SectionCard>
  );
}
