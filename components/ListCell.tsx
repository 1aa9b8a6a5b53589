import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a `ListCard` look-alike, for the rows of a virtualized list. */
export default function ListCell({ isFirst, isLast, children }: ListCellProps) {
  return (
    <View
      className={clsx(
        'overflow-hidden bg-surface',
        isFirst ? 'rounded-t-panel' : 'border-t border-border',
        isLast && 'rounded-b-panel',
      )}
    >
      {children}
    </View>
  );
}
