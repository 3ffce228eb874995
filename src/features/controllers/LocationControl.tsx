import type { ReactNode } from 'react';

import { LOCATIONS } from '../../domain/controller';
import { useSaveController } from '../../state/controllerActions';
import { useController } from '../../state/ControllerScope';
import { SegmentedControl } from '../../ui/SegmentedControl';

const LOCATION_OPTIONS = LOCATIONS.map((location) => ({ value: location, label: location }));

/** Switches between the home and the remote address. Renders nothing without a remote address. */
export function LocationControl(): ReactNode {
  const { name, location, remoteAddress } = useController();
  const saveController = useSaveController();
  return (
    remoteAddress && (
      <SegmentedControl
        label={`Connection to ${name}`}
        options={LOCATION_OPTIONS}
        value={location}
        onChange={(selectedLocation) => void saveController({ location: selectedLocation })}
      />
    )
  );
}
