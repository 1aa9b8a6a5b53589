import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { shadows } from '../theme/layout';

interface CardProps {
  children: ReactNode;
  className?: string;
}

export default function Card({ children, className }: CardProps) {
  return (
    <View
      className={clsx('rounded-panel bg-surface', className)}
      style={shadows.card}
    >
      {children}
    </View>
  );
}
