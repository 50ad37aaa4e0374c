import { useForm } from 'react-hook-form';

import { useUpdateProfile } from './use-profile';

/** A form whose values are the body of PATCH /me. The server's field errors go to their fields. */
export const useProfileForm = ({ defaultValues, onSuccess }) => {
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues });
  const { mutate, isPending, error } = useUpdateProfile();
  const showFieldErrors = ({ fields = {} }) =>
    Object.entries(fields).forEach(([name, message]) => setError(name, { message }));
  const submit = handleSubmit((changes) => mutate(changes, { onSuccess, onError: showFieldErrors }));
  return { control, submit, isDirty: formState.isDirty, isPending, error };
};
