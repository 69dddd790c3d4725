import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { shadows } from '@/constants/shadows';

export function Card({ className = '', ...rest }: ViewProps): ReactNode {
  return (
    <View className={`rounded-card bg-card p-3 ${className}`} style={shadows.card} {...rest} />
  );
}
