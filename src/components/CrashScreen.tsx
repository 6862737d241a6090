import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { EmptyState, Screen, ScreenScroll } from '../design-system';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <ScreenScroll>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Your basket and any unsent deliveries are still on this device."
          action={{ label: 'Start again', onPress: resetErrorBoundary }}
        />
      </ScreenScroll>
    </Screen>
  );
}
