import { useAction, useErrorText } from '../useAction.js';

/** Returns `[submit, busy]`. A Refusal from `save` lands beside its fields, or above the form. */
export const useSubmit = (form, save) => {
  const explain = useErrorText();

  const showFailure = (error) => {
    const names = Object.keys(form.getValues()).filter((name) => error.fields?.[name]);
    names.forEach((name, index) =>
      form.setError(name, { message: error.fields[name] }, { shouldFocus: index === 0 }),
    );
    if (names.length === 0) form.setError('root', { message: explain(error) });
  };

  return useAction(() => form.handleSubmit(save)().catch(showFailure));
};
