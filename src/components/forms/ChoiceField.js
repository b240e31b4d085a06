import { useController } from 'react-hook-form';
import Segmented from '../basics/Segmented.js';
import Field from './Field.js';
import Select from './Select.js';

/** A form's choice: a Select, or with `segmented` a few options side by side. */
const ChoiceField = ({ name, label, hint, segmented, ...props }) => {
  const {
    field: { ref, value, onChange },
    fieldState: { invalid, error },
  } = useController({ name });
  const Control = segmented ? Segmented : Select;

  return (
    <Field label={label} hint={hint} problem={error?.message}>
      <Control
        ref={ref}
        label={label}
        invalid={invalid}
        value={value}
        onChange={onChange}
        {...props}
      />
    </Field>
  );
};

export default ChoiceField;
