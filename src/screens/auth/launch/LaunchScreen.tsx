import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { Column, Logo, useColors } from '../../../design-system';

/** Continues the native launch screen while stored data loads. */
export function LaunchScreen(): ReactNode {
  return (
    <Column
      fill
      align="center"
      justify="center"
      accessible
      role="progressbar"
      aria-label="Opening Dawnrun"
      style={{ backgroundColor: useColors().navy }}
    >
      <StatusBar barStyle="light-content" />
      <Logo size={120} />
    </Column>
  );
}
