import type { FieldValues, UseFormReturn } from 'react-hook-form';

interface Mutation<Values> {
  isPending: boolean;
  mutate: (values: Values) => void;
}

/** Returns a handler that validates `form` and runs `mutation`, unless that is still running. */
export function createSubmitHandler<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  mutation: Mutation<Values>,
): () => void {
  const submitForm = form.handleSubmit((values) => mutation.mutate(values));
  return () => {
    if (!mutation.isPending) void submitForm();
  };
}
