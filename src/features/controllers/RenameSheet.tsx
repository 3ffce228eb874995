import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';

import { createNameSchema } from '../../domain/fieldSchemas';
import { useSavedControllers } from '../../state/AppRuntimeContext';
import { useSaveController } from '../../state/controllerActions';
import { useController } from '../../state/ControllerScope';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Sheet } from '../../ui/Sheet';

/** Keep it mounted: typed text then outlives closing the sheet. */
export function RenameSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactElement {
  const controller = useController();
  const saveController = useSaveController();
  const otherNames = useSavedControllers()
    .filter(({ id }) => id !== controller.id)
    .map(({ name }) => name);
  const { control, handleSubmit, setError } = useForm({
    values: { name: controller.name },
    resolver: yupResolver(yup.object({ name: createNameSchema(otherNames).required('Enter a name.') })),
  });

  const submitForm = handleSubmit(async ({ name }) => {
    if (await saveController({ name })) {
      onClose();
    } else {
      setError('name', { message: 'Not saved. Free up some storage on this phone and try again.' });
    }
  });

  return (
    <Sheet isOpen={isOpen} title="Rename controller" onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint="Used on this phone only."
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label="Save" onPress={() => void submitForm()} />
    </Sheet>
  );
}
