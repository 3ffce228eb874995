import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useAppRuntime } from '../../state/AppRuntimeContext';
import { useController } from '../../state/ControllerScope';
import { findController } from '../../state/controllersStore';

import { ConfirmSheet } from '../../ui/ConfirmSheet';

interface UnsavedChangesGuardProps<Values extends FieldValues> {
  control: Control<Values>;
  /** Leaves the screen without asking. */
  isFinished: boolean;
}

/** Asks before its screen is left with unsaved changes. `usePreventRemoveContext` lists the screen meanwhile. */
export function UnsavedChangesGuard<Values extends FieldValues>({
  control,
  isFinished,
}: UnsavedChangesGuardProps<Values>): ReactElement | null {
  const navigation = useNavigation();
  const { controllersStore } = useAppRuntime();
  const controllerId = useController().id;
  const { isDirty } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isFinished, ({ data: { action } }) => {
    if (findController(controllersStore.getState(), controllerId)) {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  if (!blockedAction || isFinished) {
    return null;
  }
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="Anything that isn’t saved to the controller will be lost."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
