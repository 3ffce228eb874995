import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { DEFAULT_PORTS, formatHost } from '../../domain/address';
import { derivePortText, splitHostInput } from '../../domain/addressInput';
import type { AddressSlot } from '../../state/pairing/savePairing';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormNumberField } from '../../ui/FormNumberField';
import { FormScreen } from '../../ui/FormScreen';
import { FormTextField } from '../../ui/FormTextField';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { AddressHelp } from './AddressHelp';
import { addressFormSchema } from './formSchemas';
import { useSlotContents, type SlotContents } from './useSlotContents';

type ManualAddressScreenProps = StaticScreenProps<{ savedController?: AddressSlot } | undefined>;

function getTitle(slot: SlotContents | undefined): string {
  if (!slot) {
    return 'Enter address';
  }
  return `${slot.address ? 'Change' : 'Add'} ${slot.location === 'Home' ? 'home' : 'remote'} address`;
}

export function ManualAddressScreen({ route }: ManualAddressScreenProps): ReactElement {
  const navigation = useNavigation();
  const savedController = route.params?.savedController;
  const slot = useSlotContents(savedController);
  const initialHostText = slot?.address ? formatHost(slot.address) : '';
  const previousHostTextRef = useRef(initialHostText);
  const { control, formState, getValues, setValue, handleSubmit } = useForm({
    resolver: yupResolver(addressFormSchema),
    defaultValues: { host: initialHostText, port: `${slot?.address?.port ?? DEFAULT_PORTS.http}` },
  });

  function updatePortFromHost(hostText: string): void {
    const portText = derivePortText(getValues('port'), previousHostTextRef.current, hostText);
    setValue('port', portText, { shouldValidate: formState.isSubmitted });
    previousHostTextRef.current = hostText;
  }

  /** Keeps the two fields from showing different ports. */
  function removePortFromHost(): void {
    const hostInput = splitHostInput(getValues('host'));
    if (hostInput.portText !== null) {
      previousHostTextRef.current = formatHost(hostInput);
      setValue('host', previousHostTextRef.current);
    }
  }

  const submitForm = handleSubmit((values) => {
    const { protocol, host } = splitHostInput(values.host);
    navigation.navigate('Pair', { address: { protocol, host, port: Number(values.port) }, savedController });
  });

  return (
    <FormScreen
      header={<ScreenHeader title={getTitle(slot)} onBack={navigation.goBack} />}
      footer={<Button label="Continue" onPress={submitForm} />}
      submitCount={formState.submitCount}
    >
      <Card>
        <FormTextField
          control={control}
          name="host"
          label="Host"
          placeholder={slot?.location === 'Away' ? 'garden.example.net' : '192.168.1.50'}
          hint="An IP address or hostname. You can also paste a link."
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={initialHostText === ''}
          returnKeyType="go"
          onChangeText={updatePortFromHost}
          onSubmitEditing={() => submitForm()}
        />
        <FormNumberField
          control={control}
          name="port"
          label="Port"
          isInteger
          onChangeText={removePortFromHost}
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <AddressHelp slot={slot} />
    </FormScreen>
  );
}
