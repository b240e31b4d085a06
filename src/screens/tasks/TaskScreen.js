import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Button from '../../components/basics/Button.js';
import Text from '../../components/basics/Text.js';
import EmptyState from '../../components/layout/EmptyState.js';
import Screen from '../../components/layout/Screen.js';
import Unavailable from '../../components/sync/Unavailable.js';
import { useAction } from '../../hooks/useAction.js';
import { useDevice, useDeviceState } from '../../hooks/useDevice.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useSnapshot } from '../../hooks/useSnapshot.js';
import { joinFacts } from '../../locales/format.js';
import { openTask } from '../../services/tasks/taskCommands.js';
import { selectTasks } from '../../store/tasks/taskSelectors.js';
import common from '../../styles/common.js';
import { colors } from '../../styles/theme.js';
import TaskDocument from './TaskDocument.js';
import { UnsentComment } from './decision/TaskOutcome.js';
import TaskPanel from './TaskPanel.js';

const PARENT = ['Tasks'];

const useStartOnOpening = (step) => {
  const device = useDevice();
  const [start] = useAction(() => openTask(device, step));
  const startIfPending = useEffectEvent(() => step.status === 'pending' && start());
  useEffect(() => {
    startIfPending();
  }, []);
};

const Review = ({ step, snapshot, onShow }) => {
  const { t } = useTranslation();
  const { isWide, isPhone } = useLayout();
  const goBack = useGoBack(PARENT);
  const { document } = step;
  const { open } = useDeviceState(selectTasks);
  // A decision is about the file on the screen, so a newer one never slips in under the reader.
  const [fileVersion, setFileVersion] = useState(step.decidedFileVersion ?? document.fileVersion);
  const version = document.versions[fileVersion - 1];
  useStartOnOpening(step);

  const position = open.indexOf(step);
  const next = open[position + 1] ?? open.find((other) => other !== step);
  const moveOn = () => (next ? onShow(next) : goBack());

  const actions = (
    <>
      {position >= 0 && !isPhone && (
        <Text color={colors.onNavySecondary}>
          {t('tasks.position', { number: position + 1, total: open.length })}
        </Text>
      )}
      {next && (
        <Button
          label={t('tasks.next')}
          iconAfter="chevron-right"
          iconOnly="phone"
          variant="header"
          onPress={moveOn}
        />
      )}
    </>
  );

  return (
    <Screen
      title={step.documentTitle}
      subtitle={joinFacts(step.entityName, t('documents.version', { number: fileVersion }))}
      parent={PARENT}
      snapshot={snapshot}
      actions={actions}
    >
      <View style={[common.fill, isWide && styles.sideBySide]}>
        <TaskDocument key={fileVersion} document={document} version={version} />
        <TaskPanel
          step={step}
          version={version}
          onReadLatest={() => setFileVersion(document.fileVersion)}
          onDecided={moveOn}
        />
      </View>
    </Screen>
  );
};

const TaskScreen = ({ route: { params }, navigation }) => {
  const { t } = useTranslation();
  const snapshot = useSnapshot('tasks');
  const step = snapshot.data?.workflowSteps.find(({ id }) => id === params.stepId);
  const show = ({ id }) => navigation.setParams({ stepId: id });

  if (step) {
    return (
      <KeyboardAvoidingView behavior="padding" style={common.fill}>
        <Review key={step.id} step={step} snapshot={snapshot} onShow={show} />
      </KeyboardAvoidingView>
    );
  }
  return (
    <Screen title={t('tasks.task')} parent={PARENT}>
      {snapshot.data ? (
        <EmptyState
          icon="clipboard-off-outline"
          message={t('tasks.gone')}
          hint={t('tasks.goneHint')}
        >
          <UnsentComment stepId={params.stepId} />
        </EmptyState>
      ) : (
        <Unavailable {...snapshot} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
});

export default TaskScreen;
