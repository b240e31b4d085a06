import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { matcherFor } from '../../../../domain/text.js';
import Button from '../../../components/basics/Button.js';
import TextField from '../../../components/forms/TextField.js';
import common from '../../../styles/common.js';

const MOST_OFFERED = 8;

/** A name that is typed, or taken with one tap from those that the room already `knows`. */
const NameField = ({ knows, ...props }) => {
  const { value, onChange } = useController({ name: props.name }).field;
  const offered = knows.includes(value) ? knows : knows.filter(matcherFor(value));

  return (
    <View style={common.stack}>
      <TextField autoCorrect={false} {...props} />
      {offered.length > 0 && (
        <View style={common.wrappingRow}>
          {offered.slice(0, MOST_OFFERED).map((name) => (
            <Button
              key={name}
              label={name}
              icon={name === value ? 'check' : undefined}
              onPress={() => onChange(name)}
            />
          ))}
        </View>
      )}
    </View>
  );
};

export default NameField;
