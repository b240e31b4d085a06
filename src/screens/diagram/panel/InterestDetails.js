import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/basics/Badge.js';
import Text from '../../../components/basics/Text.js';
import common from '../../../styles/common.js';
import { colors, radius, space } from '../../../styles/theme.js';
import { namesOf, nonVotingRow } from '../diagramText.js';
import PanelSection from './PanelSection.js';

const hundredths = ({ percent }) => Number(percent.replace(/\D/g, ''));

const addsUpAsShown = (voting) =>
  voting.parts.reduce((sum, part) => sum + hundredths(part), 0) === hundredths(voting);

const Control = ({ voting: { hasControl, commanded }, name }) => {
  const { t } = useTranslation();
  return (
    <>
      <View style={common.row}>
        {hasControl ? (
          <Badge tone="success" icon="check" label={t('diagram.interest.control')} />
        ) : (
          <Badge tone="warning" label={t('diagram.interest.noControl')} />
        )}
      </View>
      <Text variant="caption" secondary>
        {commanded
          ? t('diagram.interest.commanded', { name, percent: commanded })
          : t('diagram.interest.commandsNone', { name })}
      </Text>
    </>
  );
};

/** One party's effective voting interest in another, with its arithmetic. */
const InterestDetails = ({ interest, ownership, diagram: { rootId, direction } }) => {
  const { t } = useTranslation();
  const { holderId, entityId, voting, nonVoting } = interest;

  const partRow = ({ viaId, factors, percent: figure }) => {
    if (viaId === holderId) return { title: t('diagram.interest.direct'), figure };
    const title =
      viaId === entityId
        ? t('diagram.interest.ownShares')
        : t('diagram.interest.via', { name: namesOf(ownership, viaId) });
    return { title, detail: factors.join(' × '), figure };
  };

  return (
    <>
      <View role="status" style={styles.summary}>
        <Text secondary>
          {t(`diagram.interest.${direction}`, { name: namesOf(ownership, rootId) })}
        </Text>
        <Text variant={voting ? 'figure' : 'title'}>
          {voting?.percent ?? t('diagram.interest.noVotes')}
        </Text>
        {voting && <Control voting={voting} name={namesOf(ownership, holderId)} />}
      </View>
      {voting && (
        <View>
          <PanelSection title={t('diagram.interest.arithmetic')} rows={voting.parts.map(partRow)} />
          {!addsUpAsShown(voting) && (
            <Text variant="caption" secondary>
              {t('diagram.interest.rounding')}
            </Text>
          )}
        </View>
      )}
      <PanelSection
        title={t('diagram.interest.nonVoting')}
        rows={nonVoting.map((holding) => nonVotingRow(ownership, holding))}
      />
    </>
  );
};

const styles = StyleSheet.create({
  summary: {
    gap: space.xs,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
});

export default InterestDetails;
