import type {ErrorBoundaryProps} from 'expo-router';
import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import Screen from '@/components/common/Screen';

import ThemeProvider from './ThemeProvider';

/** Replaces the routes after a render error. The stores above it keep running. */
export default function CrashScreen({retry}: ErrorBoundaryProps): ReactElement {
  return (
    <ThemeProvider>
      <Screen>
        <EmptyState
          title="Something went wrong"
          message="Your dreams and drafts are safe on this phone."
        >
          <Button label="Try again" onPress={() => void retry()} />
        </EmptyState>
      </Screen>
    </ThemeProvider>
  );
}
