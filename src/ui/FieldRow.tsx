import { Children, type ReactElement, type ReactNode } from 'react';

import { Stack } from './Stack';
import { useIsNarrowLayout } from './useIsNarrowLayout';

const MIN_TWO_COLUMN_WIDTH = 330;

/** Lays out its children as equal columns, or one per line in a narrow layout. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const isNarrow = useIsNarrowLayout(MIN_TWO_COLUMN_WIDTH);
  return (
    <Stack gap="sm" style={{ flexDirection: isNarrow ? 'column' : 'row' }}>
      {Children.map(children, (child) => child && <Stack flex={isNarrow ? undefined : 1}>{child}</Stack>)}
    </Stack>
  );
}
