import { use, useState } from 'react';
import { useController } from 'react-hook-form';
import SubmitContext from '../../contexts/SubmitContext.js';
import Field from './Field.js';
import Input from './Input.js';

/**
 * A field whose text stands for a value, such as a date or a count. `read(text)` gives `{value}` or
 * `{problem}`. The form holds the value, null when blank, or that problem until it is put right.
 */
const TypedField = ({ name, label, hint, read, format, renderAfter, ...props }) => {
  const submit = use(SubmitContext);
  const [typing, setTyping] = useState(null);
  const {
    field: { ref, value, onChange },
    fieldState: { invalid, error },
  } = useController({ name, rules: { validate: (held) => held?.problem ?? true } });

  const type = (text) => {
    setTyping(text);
    const reading = text.trim() ? read(text) : { value: null };
    onChange(reading.problem ? reading : reading.value);
  };
  const set = (chosen) => {
    setTyping(null);
    onChange(chosen);
  };
  const settled = value?.problem ? null : value;

  return (
    <Field label={label} hint={hint} problem={error?.message}>
      <Input
        ref={ref}
        label={label}
        invalid={invalid}
        autoCorrect={false}
        value={typing ?? (settled ? format(settled) : '')}
        after={renderAfter?.(settled, set)}
        onChangeText={type}
        onBlur={() => value?.problem || setTyping(null)}
        onSubmitEditing={submit}
        {...props}
      />
    </Field>
  );
};

export default TypedField;
