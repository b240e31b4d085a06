import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DECISIONS, needsComment } from '../../../domain/workflow.js';
import Button from '../../components/basics/Button.js';
import Notice from '../../components/basics/Notice.js';
import Segmented from '../../components/basics/Segmented.js';
import Text from '../../components/basics/Text.js';
import Input from '../../components/forms/Input.js';
import { useAction, useErrorText } from '../../hooks/useAction.js';
import { useDevice, useDeviceState } from '../../hooks/useDevice.js';
import { useToast } from '../../hooks/useToast.js';
import { ruleText } from '../../locales/errorText.js';
import { commentOnTask, decideTask, saveDraft } from '../../services/tasks/taskCommands.js';
import { originalFile, viewableFile } from '../../store/records/documentFiles.js';
import { selectDraft } from '../../store/tasks/taskSelectors.js';

/** Like `useState`, for a comment that is on disk after every key. */
const useCommentDraft = (stepId) => {
  const device = useDevice();
  const toast = useToast();
  const explain = useErrorText();
  const [text, setText] = useState(() => selectDraft(device.store.getState(), stepId));

  const change = (typed) => {
    setText(typed);
    saveDraft(device, stepId, typed).catch((error) => toast(explain(error), 'danger'));
  };
  return [text, change];
};

/** True while offline with no copy of the document's latest file, which nobody can then have read. */
const useIsUnreadable = (document) => {
  const { fileCache } = useDevice();
  const online = useDeviceState((state) => state.online);
  const [missing, setMissing] = useState(null);

  useEffect(() => {
    const files = [viewableFile, originalFile].map((fileOf) => fileOf(document.id, document));
    Promise.all(files.filter(Boolean).map(fileCache.has)).then((found) =>
      setMissing(found.includes(true) ? null : document),
    );
  }, [fileCache, document, online]);

  return !online && missing === document;
};

const RefusalNotice = ({ refused: { refusal, fileVersion } }) => {
  const { t } = useTranslation();
  const message =
    refusal.code === 'document_changed'
      ? t('tasks.readAgain', { number: fileVersion })
      : ruleText(refusal.message);
  return <Notice tone="warning" message={message} />;
};

/** `isBrief` leaves out the comment box until a decision is chosen, to make room for the document. */
const DecisionForm = ({ step, document, refused, isBrief, onReadLatest, onDecided }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const toast = useToast();
  const [decision, setDecision] = useState();
  const [comment, setComment] = useCommentDraft(step.id);
  const isUnreadable = useIsUnreadable(document);
  const latest = { number: step.document.fileVersion };
  const isOutdated = latest.number > document.fileVersion;
  const hasComment = comment.trim() !== '';
  const isComplete = Boolean(decision) && (hasComment || !needsComment(decision));
  const showsComment = !isBrief || Boolean(decision);

  const [submit, isSubmitting] = useAction(async () => {
    await decideTask(device, step, document, { decision, comment });
    toast(
      t('common.labelled', { label: t(`tasks.status.${decision}`), value: step.documentTitle }),
    );
    onDecided();
  });

  const [post, isPosting] = useAction(async () => {
    await commentOnTask(device, step, comment);
    setComment('');
  });

  return (
    <>
      {isOutdated && <Notice tone="warning" message={t('tasks.newVersion', latest)} />}
      {refused && !isOutdated && <RefusalNotice refused={refused} />}
      {isUnreadable && <Notice icon="cloud-off-outline" message={t('tasks.notDownloaded')} />}
      {!isBrief && (
        <Text variant="heading" level={2}>
          {t('tasks.yourDecision')}
        </Text>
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
      {showsComment && hasComment && !decision && (
        <Button label={t('tasks.commentOnly')} busy={isPosting} onPress={post} />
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

export default DecisionForm;
