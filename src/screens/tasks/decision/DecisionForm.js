import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DECISIONS, needsComment } from '../../../../domain/workflow.js';
import Button from '../../../components/basics/Button.js';
import Notice from '../../../components/basics/Notice.js';
import Segmented from '../../../components/basics/Segmented.js';
import Text from '../../../components/basics/Text.js';
import Input from '../../../components/forms/Input.js';
import { useAction } from '../../../hooks/useAction.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { useToast } from '../../../hooks/useToast.js';
import { ruleText } from '../../../locales/errorText.js';
import { commentOnTask, decideTask } from '../../../services/tasks/taskCommands.js';
import common from '../../../styles/common.js';
import { space } from '../../../styles/theme.js';
import { useCommentDraft } from './useCommentDraft.js';
import { useIsUnreadable } from './useIsUnreadable.js';

const RefusalNotice = ({ refused: { refusal, fileVersion } }) => {
  const { t } = useTranslation();
  const message =
    refusal.code === 'document_changed'
      ? t('tasks.readAgain', { number: fileVersion })
      : ruleText(refusal.message);
  return <Notice tone="warning" message={message} />;
};

/** `isBrief` leaves out the comment box until a decision is chosen, to make room for the document. */
const DecisionForm = ({ step, version, refused, isBrief, ...events }) => {
  const { onReadLatest, onCommented, onDecided } = events;
  const { t } = useTranslation();
  const device = useDevice();
  const toast = useToast();
  const [decision, setDecision] = useState();
  const [comment, setComment] = useCommentDraft(step.id);
  const isUnreadable = useIsUnreadable(step.documentId, version);
  const latest = { number: step.document.fileVersion };
  const isOutdated = latest.number > version.fileVersion;
  const hasComment = comment.trim() !== '';
  const isComplete = Boolean(decision) && (hasComment || !needsComment(decision));
  const showsComment = !isBrief || Boolean(decision);

  const [submit, isSubmitting] = useAction(async () => {
    await decideTask(device, step, version, { decision, comment });
    toast(
      t('common.labelled', { label: t(`tasks.status.${decision}`), value: step.documentTitle }),
    );
    onDecided();
  });

  const [post, isPosting] = useAction(async () => {
    await commentOnTask(device, step, comment);
    setComment('');
    onCommented();
  });

  return (
    <>
      {isOutdated && <Notice tone="warning" message={t('tasks.newVersion', latest)} />}
      {refused && !isOutdated && <RefusalNotice refused={refused} />}
      {isUnreadable && <Notice icon="cloud-off-outline" message={t('tasks.notDownloaded')} />}
      {!isBrief && (
        <View style={common.row}>
          <Text variant="heading" level={2} style={common.fill}>
            {t('tasks.yourDecision')}
          </Text>
          {hasComment && (
            <Button
              label={t('tasks.commentOnly')}
              icon="comment-outline"
              variant="plain"
              busy={isPosting}
              style={styles.inHeading}
              onPress={post}
            />
          )}
        </View>
      )}
      <Segmented
        label={t('tasks.yourDecision')}
        options={DECISIONS.map((value) => ({ value, label: t(`tasks.decision.${value}`) }))}
        value={decision}
        onChange={setDecision}
      />
      {showsComment && (
        <Input
          multiline
          label={t('tasks.comment')}
          placeholder={t('tasks.commentHint', { context: decision })}
          value={comment}
          onChangeText={setComment}
        />
      )}
      {isOutdated && (
        <Button label={t('tasks.readVersion', latest)} variant="primary" onPress={onReadLatest} />
      )}
      {showsComment && !isOutdated && (
        <Button
          label={t('tasks.submit', { context: step.source })}
          variant="primary"
          disabled={!isComplete || isUnreadable}
          busy={isSubmitting}
          onPress={submit}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // It takes up no height, so the comment box stays still when the first letter brings it in.
  inHeading: { marginVertical: -space.md, paddingHorizontal: 0 },
});

export default DecisionForm;
