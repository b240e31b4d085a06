import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/basics/Button.js';
import { useDeviceState } from '../../hooks/useDevice.js';
import { useLayout } from '../../hooks/useLayout.js';
import { selectRefusedDecision } from '../../store/tasks/taskSelectors.js';
import { colors, space } from '../../styles/theme.js';
import DecisionForm from './decision/DecisionForm.js';
import TaskDetails from './TaskDetails.js';
import { CompletedElsewhere, OwnDecision } from './decision/TaskOutcome.js';

const Decision = ({ step, version, ...form }) => {
  const refused = useDeviceState((state) => selectRefusedDecision(state, step.id));
  if (step.completedElsewhere || refused?.refusal.code === 'completed_elsewhere') {
    return <CompletedElsewhere step={step} refused={refused} />;
  }
  if (step.decision) return <OwnDecision step={step} />;
  // A choice made for one version is not carried over to the next.
  return (
    <DecisionForm
      key={version.fileVersion}
      step={step}
      version={version}
      refused={refused}
      {...form}
    />
  );
};

const Part = (props) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
    {...props}
  />
);

/** A task's details, comments and decision: beside the document, or beneath it on a narrow screen. */
const TaskPanel = ({ step, ...decision }) => {
  const { t } = useTranslation();
  const { isWide, isPhone } = useLayout();
  const [isUnfolded, setUnfolded] = useState(false);
  const thread = useRef(null);
  const isBrief = isPhone && !isUnfolded;
  const layout = (isWide && beside) || (isPhone ? folding : beneath);

  return (
    <View style={[styles.panel, layout.panel]}>
      {isPhone && (
        <Button
          label={t('tasks.detailsAndComments', { total: step.comments.length })}
          iconAfter={isUnfolded ? 'chevron-down' : 'chevron-up'}
          variant="plain"
          aria-expanded={isUnfolded}
          style={styles.handle}
          onPress={() => setUnfolded(!isUnfolded)}
        />
      )}
      {!isBrief && (
        <Part ref={thread} style={layout.details}>
          <TaskDetails step={step} />
        </Part>
      )}
      <Part style={layout.decision}>
        <Decision
          step={step}
          isBrief={isBrief}
          onCommented={() => thread.current?.scrollToEnd()}
          {...decision}
        />
      </Part>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { borderColor: colors.track, backgroundColor: colors.card },
  content: { gap: space.md, padding: space.lg },
  handle: { borderRadius: 0, backgroundColor: colors.inset },
});

const beside = StyleSheet.create({
  panel: { width: 380, borderLeftWidth: 1 },
  details: { flex: 1 },
  decision: { flexGrow: 0, maxHeight: '80%' },
});

const beneath = StyleSheet.create({
  panel: { maxHeight: '50%', flexDirection: 'row', borderTopWidth: 1 },
  details: { flex: 1, maxHeight: 340 },
  decision: { flex: 1, borderLeftWidth: 1, borderColor: colors.border },
});

const folding = StyleSheet.create({
  panel: { maxHeight: '100%', borderTopWidth: 1 },
  details: { flexShrink: 100 },
  decision: { flexGrow: 0, borderTopWidth: 1, borderColor: colors.border },
});

export default TaskPanel;
