import { t } from '../../locales/i18n.js';

/** The words that the domain's diagram code asks for. */
export const say = (key, values) => t(`diagram.${key}`, values);

export const namesOf = ({ parties }, ...ids) => ids.map((id) => parties.get(id).name).join(', ');

/** An ultimate owner as a row of the panel or of an export. */
export const ownerRow = (ownership, { ids, kind, percent, hasControl }) => ({
  title: namesOf(ownership, ...ids),
  detail: say(`owners.kind.${kind}`),
  remark: hasControl && say('interest.control'),
  figure: percent,
});

export const nonVotingRow = (ownership, { holderId, entityId, className, percent }) => ({
  title: namesOf(ownership, holderId),
  detail: say('interest.classOf', { className, name: namesOf(ownership, entityId) }),
  figure: percent,
});
