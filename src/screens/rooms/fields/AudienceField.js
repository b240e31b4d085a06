import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EVERYONE } from '../../../../domain/rooms/access.js';
import Segmented from '../../../components/basics/Segmented.js';
import Field from '../../../components/forms/Field.js';
import CheckRow from './CheckRow.js';

const KINDS = [EVERYONE, 'parties', 'firm'];

const kindOf = (audience) =>
  Array.isArray(audience) ? (audience.length > 0 && 'parties') || 'firm' : audience;

/** The form's `audience`: everyone, some of `parties`, or with none the firm alone. Null until chosen. */
const AudienceField = ({ parties, ofVersion }) => {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ name: 'audience' });
  const [kind, setKind] = useState(kindOf(value));
  const label = t(ofVersion ? 'rooms.audience.versionLabel' : 'rooms.audience.label');
  const chosen = Array.isArray(value) ? value : [];

  const chooseKind = (next) => {
    if (next === kind) return;
    setKind(next);
    onChange({ [EVERYONE]: EVERYONE, parties: null, firm: [] }[next]);
  };
  const tick = (party, isTicked) => {
    const next = parties.filter((other) => (other === party ? isTicked : chosen.includes(other)));
    onChange(next.length > 0 ? next : null);
  };

  const hint =
    kind === 'parties' && parties.length === 0
      ? t('rooms.audience.noParties')
      : t('rooms.audience.hint', { context: ofVersion ? 'version' : kind });
  return (
    <Field label={label} hint={hint} problem={error?.message}>
      <Segmented
        label={label}
        options={KINDS.map((option) => ({ value: option, label: t(`rooms.audience.${option}`) }))}
        value={kind}
        onChange={chooseKind}
      />
      {kind === 'parties' && (
        <View>
          {parties.map((party) => (
            <CheckRow
              key={party}
              label={party}
              checked={chosen.includes(party)}
              onChange={(isTicked) => tick(party, isTicked)}
            />
          ))}
        </View>
      )}
    </Field>
  );
};

export default AudienceField;
