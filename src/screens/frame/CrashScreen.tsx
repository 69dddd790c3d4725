import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <View className="flex-1 bg-page">
      <EmptyState
        icon="triangle-exclamation"
        title="Something went wrong"
        hint="This screen could not be shown. Your plans and reminders are as you left them."
      >
        <Button label="Try again" look="primary" className="px-6" onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}
