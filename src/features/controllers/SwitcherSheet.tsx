import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActiveControllerId, useSavedControllers } from '../../state/AppRuntimeContext';
import { useActivateController } from '../../state/controllerActions';
import { ControllerScope, useController } from '../../state/ControllerScope';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { radius, spacing, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ControllerSummary } from './ControllerSummary';
import { LocationControl } from './LocationControl';
import { describeSummary, useSummaryModel } from './summaryModel';

interface SwitcherProps {
  onClose: () => void;
}

function SwitcherOption({ onClose }: SwitcherProps): ReactElement {
  const { colors } = useTheme();
  const { id } = useController();
  const isActive = useActiveControllerId() === id;
  const activateController = useActivateController();
  const model = useSummaryModel();

  async function selectController(): Promise<void> {
    if (isActive || (await activateController())) {
      onClose();
    }
  }

  return (
    <View style={[styles.option, { borderColor: isActive ? colors.accent : colors.surfaceRaised }]}>
      <Touchable
        role="radio"
        aria-checked={isActive}
        aria-label={describeSummary(model)}
        onPress={() => void selectController()}
      >
        <ControllerSummary
          model={model}
          trailingIcon={
            isActive ? { icon: CircleCheck, color: 'accent' } : { icon: Circle, color: 'textMuted' }
          }
        />
      </Touchable>
      <LocationControl />
    </View>
  );
}

/** Polls every controller while it is mounted. */
export function SwitcherSheet({ onClose }: SwitcherProps): ReactElement {
  const navigation = useNavigation();
  const controllers = useSavedControllers();

  function openScreen(name: 'Discovery' | 'Controllers'): void {
    onClose();
    navigation.navigate(name);
  }

  return (
    <Sheet title="Your controllers" onClose={onClose}>
      {controllers.map(({ id }) => (
        <ControllerScope key={id} controllerId={id}>
          <SwitcherOption onClose={onClose} />
        </ControllerScope>
      ))}
      <Stack gap="xs">
        <Button
          label="Add controller"
          variant="secondary"
          icon={Plus}
          onPress={() => openScreen('Discovery')}
        />
        <Button label="Manage controllers" variant="text" onPress={() => openScreen('Controllers')} />
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    gap: spacing.md,
    padding: 14,
    borderWidth: 1.5,
    borderRadius: radius.card,
    borderCurve: 'continuous',
  },
});
