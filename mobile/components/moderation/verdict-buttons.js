import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReasonForm } from './reason-form';
import { SPACING } from '../../constants/theme';
import { useToast } from '../../hooks/use-toast';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';

/**
 * The two outcomes of a queue item. `approve` and `reject` each have a `label` and a `mutation`.
 * Rejecting first asks for one of `reject.reasonCodes`, in a sheet with `reject.title` and `reject.message`.
 */
export const VerdictButtons = ({ approve, reject }) => {
  const { showError } = useToast();
  const [isRejecting, setIsRejecting] = useState(false);
  const close = () => setIsRejecting(false);
  // A decided item stays on screen until its list has reloaded.
  const isDecided = approve.mutation.isSuccess || reject.mutation.isSuccess;
  const shared = { size: 'small', requiresConnection: true, isDisabled: isDecided, style: styles.button };

  return (
    <View style={styles.buttons}>
      <Button {...shared} variant="danger" label={reject.label} onPress={() => setIsRejecting(true)} />
      <Button
        {...shared}
        label={approve.label}
        isLoading={approve.mutation.isPending}
        onPress={() => approve.mutation.mutate(undefined, { onError: showError })}
      />
      <Sheet isVisible={isRejecting} title={reject.title} onClose={close}>
        <ReasonForm
          message={reject.message}
          reasonCodes={reject.reasonCodes}
          submitLabel={reject.label}
          mutation={reject.mutation}
          onDone={close}
        />
      </Sheet>
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
