import { useIsFocused } from '@react-navigation/native';
import { Suspense, use, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';

const NEVER = new Promise<never>(() => undefined);

function Rest({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() || Platform.OS !== 'web' ? children : use(NEVER);
}

/**
 * Suspends a list while its screen is hidden in a browser. Its rows would
 * measure no height there, and so it would draw every one of them.
 */
export function RestsWhileHidden({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <Suspense>
      <Rest>{children}</Rest>
    </Suspense>
  );
}
