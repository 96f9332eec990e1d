import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useShowDialog } from '@/components/DialogProvider';

/**
 * While `isGuarded`, a back button, back gesture or Android back calls `confirmLeave` first.
 * Returns a function that runs a navigation without that question, for use after a save.
 */
export function useLeaveGuard(
  isGuarded: boolean,
  confirmLeave: () => Promise<boolean>,
): (navigate: () => void) => void {
  const navigation = useNavigation();
  const isBypassedRef = useRef(false);

  usePreventRemove(isGuarded, async ({ data }) => {
    if (isBypassedRef.current || (await confirmLeave())) navigation.dispatch(data.action);
  });

  return (navigate) => {
    isBypassedRef.current = true;
    navigate();
  };
}

/** Asks before an editor's unsaved changes are dropped. Returns a function that leaves unasked. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const leaveUnguarded = useLeaveGuard(hasChanges, async () => {
    const choice = await showDialog({
      title: 'Discard your changes?',
      message: 'They have not been saved.',
      actions: [{ id: 'discard', label: 'Discard changes', variant: 'danger' }],
      cancelLabel: 'Keep editing',
    });
    return choice === 'discard';
  });
  return () => leaveUnguarded(navigation.goBack);
}
