import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ultimateOwners } from '../../../../domain/ownership/ultimateOwners.js';
import Text from '../../../components/basics/Text.js';
import { nonVotingRow, ownerRow } from '../diagramText.js';
import PanelSection from './PanelSection.js';

const OwnersDetails = ({ ownership, entityId }) => {
  const { t } = useTranslation();
  const { owners, nonVoting } = useMemo(
    () => ultimateOwners(ownership, entityId),
    [ownership, entityId],
  );

  return (
    <>
      {owners.length === 0 && <Text secondary>{t('diagram.owners.none')}</Text>}
      <PanelSection
        title={t('diagram.owners.title')}
        rows={owners.map((owner) => ownerRow(ownership, owner))}
      />
      <PanelSection
        title={t('diagram.interest.nonVoting')}
        rows={nonVoting.map((holding) => nonVotingRow(ownership, holding))}
      />
    </>
  );
};

export default OwnersDetails;
