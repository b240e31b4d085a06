import { FormProvider, useFormState } from 'react-hook-form';
import SubmitContext from '../../contexts/SubmitContext.js';
import Notice from '../basics/Notice.js';

const Form = ({ form, onSubmit, children }) => {
  const { errors } = useFormState({ control: form.control });
  return (
    <FormProvider {...form}>
      <SubmitContext value={onSubmit}>
        {errors.root && <Notice tone="danger" message={errors.root.message} />}
        {children}
      </SubmitContext>
    </FormProvider>
  );
};

export default Form;
