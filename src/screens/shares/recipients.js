import { holderForEntity } from '../../../domain/records/holders.js';
import { compareNames } from '../../../domain/text.js';
import { fieldText } from '../../locales/fieldText.js';
import { joinFacts } from '../../locales/format.js';
import { t } from '../../locales/i18n.js';

export const NEW_HOLDER = 'new';

/** Who can receive shares. An entity that has never held any brings the `newHolder` to make for it. */
export const recipientOptions = (holders, entities, balances) => {
  const linked = new Set([...holders.values()].map((holder) => holder.holderEntityId));
  const optionFor = ({ id, holderName, holderType }) => ({
    value: id,
    label: holderName,
    detail: joinFacts(
      fieldText('holders', 'holderType', holderType),
      balances.has(id) && t('shares.holds', { count: balances.get(id) }),
    ),
  });
  const firstTimers = entities
    .filter((entity) => !linked.has(entity.id))
    .map(holderForEntity)
    .map((newHolder) => ({ ...optionFor(newHolder), newHolder }));

  return [
    { value: NEW_HOLDER, label: t('shares.newHolder') },
    ...[...[...holders.values()].map(optionFor), ...firstTimers].sort((a, b) =>
      compareNames(a.label, b.label),
    ),
  ];
};
