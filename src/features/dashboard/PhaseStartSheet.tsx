import { useState, type ReactElement } from 'react';
import type { Profile } from '../../domain/profiles/profile';
import { observeActiveProfile } from '../../domain/profiles/profileObservation';

import { getIsoDate, type IsoDate } from '../../domain/time';
import { usePlatformServices } from '../../platform/PlatformServicesContext';
import { useAppRuntime } from '../../state/AppRuntimeContext';
import { useController, useFormatter } from '../../state/ControllerScope';
import { updateController } from '../../state/controllersStore';
import { useReportedSave } from '../../state/useReportedSave';
import { PickerField } from '../../ui/PickerField';
import { PickerSheet } from '../../ui/PickerSheet';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

const FIELD_LABEL = 'Start date';

interface PhaseStartSheetProps {
  profile: Profile;
  startDate: IsoDate | null;
  nowMs: number;
  onClose(): void;
}

export function PhaseStartSheet({ profile, startDate, nowMs, onClose }: PhaseStartSheetProps): ReactElement {
  const { DatePicker } = usePlatformServices();
  const { controllersStore } = useAppRuntime();
  const { id, timeZone } = useController();
  const formatter = useFormatter();
  const reportSave = useReportedSave();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = getIsoDate(nowMs, timeZone);

  async function saveStartDate(phaseStartDate: IsoDate): Promise<void> {
    setIsPickerOpen(false);
    const write = updateController(controllersStore, id, ({ profileObservation }) => ({
      profileObservation: {
        ...observeActiveProfile(profileObservation, profile, { nowMs, timeZone }),
        phaseStartDate,
      },
    }));
    if (await reportSave(write)) {
      onClose();
    }
  }

  return (
    <Sheet title={`${profile.phase} phase`} onClose={onClose}>
      <Text color="textMuted">
        The Dashboard counts the days from this date. The count restarts when you apply a profile of another
        phase.
      </Text>
      <PickerField
        label={FIELD_LABEL}
        valueText={
          startDate === null
            ? undefined
            : formatter.formatIsoDate(startDate, { day: 'numeric', month: 'long', year: 'numeric' })
        }
        placeholder="Not set"
        isOpen={isPickerOpen}
        onOpen={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          Sheet={PickerSheet}
          label={FIELD_LABEL}
          value={startDate ?? today}
          maxDate={today}
          onConfirm={(date) => void saveStartDate(date)}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}
