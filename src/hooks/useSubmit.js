import { useAction, useErrorText } from './useAction.js';

/** Returns `[submit, busy]`. A Refusal from `save` lands beside its fields, or above the form. */
export const useSubmit = (form, save) => {
  const explain = useErrorText();

  const showFailure = (error) => {
    const problems = Object.entries(error.fields ?? {}).filter(
      ([name]) => name in form.getValues(),
    );
    problems.forEach(([name, message], index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    if (problems.length === 0) form.setError('root', { message: explain(error) });
  };

  return useAction(() => form.handleSubmit(save)().catch(showFailure));
};
