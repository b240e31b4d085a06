import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/basics/Button.js';
import Notice from '../../../components/basics/Notice.js';
import Text from '../../../components/basics/Text.js';
import { useAction } from '../../../hooks/useAction.js';
import { useDevice, useDeviceState } from '../../../hooks/useDevice.js';
import { formatMoment } from '../../../locales/format.js';
import { selectDraft } from '../../../store/tasks/taskSelectors.js';
import common from '../../../styles/common.js';
import Comment from '../Comment.js';
import { STATUS_TONES } from '../TaskBadges.js';

/** What was typed for a task that can no longer take it, so that it can be copied elsewhere. */
export const UnsentComment = ({ stepId }) => {
  const { t } = useTranslation();
  const text = useDeviceState((state) => selectDraft(state, stepId));
  return text ? <Comment comment={{ authorName: t('tasks.unsentComment'), text }} /> : null;
};

export const CompletedElsewhere = ({ step, refused }) => {
  const { t } = useTranslation();
  const { queue } = useDevice();
  const [dismiss] = useAction(() => queue.discard(refused));

  return (
    <>
      <Notice icon="monitor" message={t('tasks.completedElsewhere')} />
      {step.comment && (
        <Comment comment={{ authorName: t('tasks.sources.desktop'), text: step.comment }} />
      )}
      {refused && (
        <View style={common.row}>
          <Text style={common.fill}>{t('tasks.notRecorded')}</Text>
          <Button label={t('tasks.dismiss')} onPress={dismiss} />
        </View>
      )}
      <UnsentComment stepId={step.id} />
    </>
  );
};

const progressOf = ({ status, unsynced }) =>
  (status === 'returned' && status) || (unsynced === 'waiting' ? 'unsent' : 'sent');

export const OwnDecision = ({ step }) => {
  const { t } = useTranslation();
  const outcome = t(`tasks.outcome.${step.decision}`, { number: step.decidedFileVersion });

  return (
    <>
      <Notice
        tone={STATUS_TONES[step.decision]}
        message={`${outcome}\n${formatMoment(step.decidedAt)}`}
      />
      {step.comment && <Comment comment={{ authorName: step.assigneeName, text: step.comment }} />}
      <Text secondary>{t(`tasks.progress.${progressOf(step)}`, { context: step.source })}</Text>
    </>
  );
};
