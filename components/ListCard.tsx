import clsx from 'clsx';
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Card from './Card';

interface ListCardProps {
  children: ReactNode;
}

/** A card with a divider between its children. */
export default function ListCard({ children }: ListCardProps) {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View
            key={child.key}
            className={clsx(index > 0 && 'border-t border-border')}
          >
            {child}
          </View>
        ))}
    </Card>
  );
}
