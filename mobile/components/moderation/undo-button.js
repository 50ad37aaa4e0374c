import { useToast } from '../../hooks/use-toast';
import { Button } from '../ui/button';

/** Reverses an earlier decision with `mutation`, whose item then leaves its list. */
export const UndoButton = ({ mutation, ...props }) => {
  const { showError } = useToast();
  return (
    <Button
      requiresConnection
      variant="tint"
      size="small"
      isLoading={mutation.isPending}
      isDisabled={mutation.isSuccess}
      onPress={() => mutation.mutate(undefined, { onError: showError })}
      {...props}
    />
  );
};
