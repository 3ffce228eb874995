import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { formatAddress, isUnencryptedPublicAddress } from '../../domain/address';
import type { ControllerAddress } from '../../domain/controller';
import { createUniqueName } from '../../domain/defaultName';
import { useAppRuntime, useSavedControllers } from '../../state/AppRuntimeContext';
import { usePairing, type PairingTarget } from '../../state/pairing/usePairing';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormScreen } from '../../ui/FormScreen';
import { FormTextField } from '../../ui/FormTextField';
import { Row } from '../../ui/Row';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { AddressLocationSheet } from './AddressLocationSheet';
import { ControllerIdentity } from './ControllerIdentity';
import { popPairingScreens, resetToDashboard } from './exitActions';
import { createPairFormSchema } from './formSchemas';
import { PairFailureNotice } from './PairFailureNotice';
import { UnencryptedLoginSheet } from './UnencryptedLoginSheet';
import { useSlotContents, type SlotContents } from './useSlotContents';

function getTitle(slot: SlotContents | undefined, address: ControllerAddress): string {
  if (!slot) {
    return 'Pair controller';
  }
  return isEqual(slot.address, address) ? 'Pair again' : 'Confirm address';
}

export function PairScreen({ route }: StaticScreenProps<PairingTarget>): ReactElement {
  const { address, discoveredName, savedController } = route.params;
  const navigation = useNavigation();
  const { showToast } = useAppRuntime();
  const slot = useSlotContents(savedController);
  const savedNames = useSavedControllers().map(({ name }) => name);
  const { state, pairController, selectLocation, resetPairing } = usePairing(route.params);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isConfirmed, setIsConfirmed] = useState(false);
  // Saving changes the slot and the names, which must not change the text of the closing screen.
  const [defaultName] = useState(discoveredName && createUniqueName(discoveredName, savedNames));
  const [title] = useState(getTitle(slot, address));
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: yupResolver(createPairFormSchema(savedNames)),
    defaultValues: { password: '', name: '' },
  });

  const failure = state.status === 'failed' ? state.failure : null;
  const isWrongPassword = failure?.kind === 'unauthorized';

  useEffect(() => {
    if (isWrongPassword) {
      setError('password', { message: 'Wrong password. Check it and try again.' });
    }
  }, [failure, isWrongPassword, setError]);

  // The first pairing never gets here: the navigator replaces the whole stack with the Dashboard.
  useEffect(() => {
    if (state.status !== 'paired') {
      return;
    }
    if (savedController) {
      showToast('Connection saved', 'success');
      navigation.dispatch(popPairingScreens);
    } else {
      navigation.dispatch(resetToDashboard());
    }
  }, [state.status, navigation, savedController, showToast]);

  const submitForm = handleSubmit((input) =>
    isUnencryptedPublicAddress(address) && !isConfirmed ? setIsConfirming(true) : pairController(input),
  );

  function confirmUnencryptedLogin(): void {
    setIsConfirming(false);
    setIsConfirmed(true);
    void handleSubmit(pairController)();
  }

  return (
    <FormScreen
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      footer={<Button label="Pair" isLoading={state.status === 'pending'} onPress={submitForm} />}
      submitCount={formState.submitCount}
    >
      {failure && !isWrongPassword && <PairFailureNotice failure={failure} savedName={slot?.name} />}
      <Card gap="lg">
        <Row>
          <ControllerIdentity
            name={slot?.name ?? discoveredName ?? 'Grow controller'}
            details={formatAddress(address)}
          />
        </Row>
        <FormTextField
          control={control}
          name="password"
          label="Password"
          hint="The controller’s password. It’s never stored."
          secureTextEntry
          autoFocus
          returnKeyType="go"
          onChangeText={resetPairing}
          onSubmitEditing={() => submitForm()}
        />
        {!savedController && (
          <FormTextField
            control={control}
            name="name"
            label="Name"
            placeholder={defaultName}
            hint="Optional. You can rename it later."
            returnKeyType="go"
            onSubmitEditing={() => submitForm()}
          />
        )}
      </Card>
      {isConfirming && (
        <UnencryptedLoginSheet
          host={address.host}
          onConfirm={confirmUnencryptedLogin}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {state.status === 'needsLocation' && (
        <AddressLocationSheet
          controller={state.controller}
          address={address}
          onSelect={selectLocation}
          onClose={resetPairing}
        />
      )}
    </FormScreen>
  );
}
