import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OFFICER_ROLES } from '../../../domain/records/collections.js';
import { isServing } from '../../../domain/records/officers.js';
import { compareNames } from '../../../domain/text.js';
import Button from '../../components/basics/Button.js';
import Icon from '../../components/basics/Icon.js';
import Text from '../../components/basics/Text.js';
import Card from '../../components/layout/Card.js';
import CardRow from '../../components/layout/CardRow.js';
import EmptyState from '../../components/layout/EmptyState.js';
import Fact from '../../components/layout/Fact.js';
import GrowingRows from '../../components/layout/GrowingRows.js';
import Page from '../../components/layout/Page.js';
import Toolbar from '../../components/layout/Toolbar.js';
import RecordMenu from '../../components/modals/RecordMenu.js';
import UnsyncedBadge from '../../components/sync/UnsyncedBadge.js';
import { useModal } from '../../hooks/useModal.js';
import { fieldLabel, fieldText } from '../../locales/fieldText.js';
import { formatShortDate, joinFacts } from '../../locales/format.js';
import common from '../../styles/common.js';
import { space } from '../../styles/theme.js';
import EntityModal from '../entities/EntityModal.js';
import OfficerModal from './OfficerModal.js';

const PARTICULARS = ['legalName', 'incorporatedOn', 'registeredOffice', 'fiscalYearEnd'];

const byRoleThenName = (a, b) =>
  OFFICER_ROLES.indexOf(a.role) - OFFICER_ROLES.indexOf(b.role) ||
  compareNames(a.personName, b.personName);

const OfficerRow = ({ officer, canEdit }) => {
  const { t } = useTranslation();
  const term = t(officer.endOn ? 'records.officers.term' : 'records.officers.since', {
    start: formatShortDate(officer.startOn),
    end: officer.endOn && formatShortDate(officer.endOn),
  });

  return (
    <CardRow style={styles.officer}>
      <Icon name="account-outline" />
      <View style={common.fill}>
        <View style={common.wrappingRow}>
          <Text variant="label" style={common.shrink}>
            {officer.personName}
          </Text>
          <UnsyncedBadge record={officer} />
        </View>
        <Text secondary>{joinFacts(fieldText('officers', 'role', officer.role), term)}</Text>
      </View>
      <RecordMenu collection="officers" record={officer} editor={OfficerModal} canEdit={canEdit} />
    </CardRow>
  );
};

const DatasheetSection = ({ book, entity, scope, canEdit, date, asOfButton }) => {
  const { t } = useTranslation();
  const [modal, open] = useModal();
  const officers = [...book.officers].sort(byRoleThenName);
  const serving = officers.filter((officer) => isServing(officer, date));
  const others = {
    later: officers.filter(({ startOn }) => startOn > date),
    former: officers.filter(({ endOn }) => endOn && endOn < date),
  };

  const rowsOf = (items) => (
    <GrowingRows
      items={items}
      renderItem={(officer) => <OfficerRow key={officer.id} officer={officer} canEdit={canEdit} />}
    />
  );
  const add = canEdit && {
    label: t('records.officers.new'),
    icon: 'plus',
    onPress: () => open(OfficerModal, { scope }),
  };
  const edit = canEdit && (
    <Button
      label={t('common.edit')}
      icon="pencil-outline"
      variant="plain"
      onPress={() => open(EntityModal, { record: entity })}
    />
  );

  return (
    <Page>
      <Toolbar actions={add && <Button {...add} iconOnly="phone" variant="primary" />}>
        {asOfButton}
      </Toolbar>
      <Card title={t('records.entities.particulars')} actions={edit}>
        {PARTICULARS.map((field) => (
          <Fact
            key={field}
            label={fieldLabel('entities', field)}
            value={fieldText('entities', field, entity[field])}
          />
        ))}
      </Card>
      <Card title={t('records.officers.serving')}>
        {rowsOf(serving)}
        {serving.length === 0 && (
          <EmptyState
            icon="account-multiple-outline"
            message={t('records.officers.empty')}
            action={add}
          />
        )}
      </Card>
      {Object.entries(others).map(
        ([group, items]) =>
          items.length > 0 && (
            <Card key={group} title={t(`records.officers.${group}`)}>
              {rowsOf(items)}
            </Card>
          ),
      )}
      {modal}
    </Page>
  );
};

const styles = StyleSheet.create({
  officer: { paddingRight: space.sm },
});

export default DatasheetSection;
