import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

import { IconBadge } from '../../ui/IconBadge';
import { MessageScreen } from '../../ui/MessageScreen';
import { Notice } from '../../ui/Notice';

interface RecoveryLayoutProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

export function RecoveryLayout({ icon, ...screenProps }: RecoveryLayoutProps): ReactElement {
  return (
    <MessageScreen
      {...screenProps}
      illustration={<IconBadge icon={icon} color="warning" size={88} />}
      detail={<Notice message="Your controllers run their profiles and rules without the app." />}
    />
  );
}
