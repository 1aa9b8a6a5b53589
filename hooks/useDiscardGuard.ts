import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef } from 'react';
import { useOverlays } from './useOverlays';

/** Asks before leaving while `hasUnsavedChanges`. Returns a function that leaves without asking. */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
): (action?: NavigationAction) => void {
  const navigation = useNavigation();
  const { openDialog } = useOverlays();
  const isLeaving = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const continueNavigation = () => navigation.dispatch(data.action);
    if (isLeaving.current) {
      continueNavigation();
      return;
    }
    openDialog({
      title: 'Discard your changes?',
      message: 'They haven’t been saved yet.',
      action: {
        label: 'Discard',
        isDestructive: true,
        onConfirm: continueNavigation,
      },
      cancelLabel: 'Keep editing',
    });
  });

  return (action = CommonActions.goBack()) => {
    if (!isLeaving.current) {
      isLeaving.current = true;
      navigation.dispatch(action);
    }
  };
}
