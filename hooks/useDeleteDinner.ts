import { useCallback } from 'react';
import type { Dinner } from '../domain/types';
import { deleteDinner } from '../store/dinnerThunks';
import { useAppDispatch } from './useAppStore';
import { useOverlays } from './useOverlays';

/** Returns a function that deletes a dinner after confirmation. */
export function useDeleteDinner(): (
  dinner: Dinner,
  onDeleted?: () => void,
) => void {
  const dispatch = useAppDispatch();
  const { openDialog } = useOverlays();

  return useCallback(
    (dinner, onDeleted) =>
      openDialog({
        title: `Delete “${dinner.name}”?`,
        message:
          'Nights planned with it become open, and the nights you had it will read “Deleted dinner”.',
        action: {
          label: 'Delete',
          isDestructive: true,
          onConfirm: () => {
            if (dispatch(deleteDinner(dinner.id))) {
              onDeleted?.();
            }
          },
        },
      }),
    [dispatch, openDialog],
  );
}
