import { use } from 'react';
import { useController } from 'react-hook-form';
import SubmitContext from '../../contexts/SubmitContext.js';
import Field from './Field.js';
import Input from './Input.js';

const TextField = ({ name, label, hint, ...props }) => {
  const submit = use(SubmitContext);
  const {
    field: { ref, value, onChange },
    fieldState: { invalid, error },
  } = useController({ name });

  return (
    <Field label={label} hint={hint} problem={error?.message}>
      <Input
        ref={ref}
        label={label}
        invalid={invalid}
        value={value ?? ''}
        onChangeText={onChange}
        onSubmitEditing={props.multiline ? undefined : submit}
        {...props}
      />
    </Field>
  );
};

export default TextField;
