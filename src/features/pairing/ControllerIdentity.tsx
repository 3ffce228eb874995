import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement, ReactNode } from 'react';

import { IconBadge } from '../../ui/IconBadge';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';

interface ControllerIdentityProps {
  name: string;
  details: string;
  /** Tags, shown beside the name. */
  children?: ReactNode;
}

export function ControllerIdentity({ name, details, children }: ControllerIdentityProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <Row gap="md" flex={1}>
      {!isNarrow && <IconBadge icon={Sprout} size={44} />}
      <Stack gap="xs" flex={1}>
        <Row wrap gap="sm">
          <Text variant="heading">{name}</Text>
          {children}
        </Row>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      </Stack>
    </Row>
  );
}
