import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { RecoveryLayout } from './RecoveryLayout';

export function ErrorRecoveryScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  return (
    <RecoveryLayout
      icon={TriangleAlert}
      title="Something went wrong"
      message="The app couldn’t show this screen. Restarting loads fresh readings and keeps your controllers and settings."
    >
      <Button label="Restart the app" onPress={onRestart} />
    </RecoveryLayout>
  );
}
