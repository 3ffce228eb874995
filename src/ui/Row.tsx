import type { ReactElement } from 'react';

import { Stack, type StackProps } from './Stack';

export function Row({ align = 'center', style, ...props }: StackProps): ReactElement {
  return <Stack align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
