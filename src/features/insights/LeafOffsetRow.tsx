import { useState, type ReactElement } from 'react';

import { roundTo } from '../../domain/number';
import { convertDifferenceFromCelsius, convertDifferenceToCelsius } from '../../domain/temperature';
import { useSaveController } from '../../state/controllerActions';
import { useController, useFormatter } from '../../state/ControllerScope';
import { ListRow } from '../../ui/ListRow';
import { NumberSheet } from '../../ui/NumberSheet';
import { formatTemperatureDifference } from './describeEvents';

const TITLE = 'Leaf temperature offset';
const MAX_OFFSET_C = 10;
const TYPICAL_OFFSET_C = -2;

export function LeafOffsetRow(): ReactElement {
  const { leafOffsetC } = useController();
  const formatter = useFormatter();
  const saveController = useSaveController();
  const [isEditing, setIsEditing] = useState(false);
  const { temperatureUnit } = formatter.options;
  const maxOffset = convertDifferenceFromCelsius(MAX_OFFSET_C, temperatureUnit);
  const formatOffsetInput = (offsetC: number): string =>
    formatter.formatInput(
      convertDifferenceFromCelsius(offsetC, temperatureUnit),
      temperatureUnit === 'F' ? 1 : 2,
    );

  function saveOffset(offsetC: number | null): Promise<boolean> {
    return saveController({ leafOffsetC: offsetC });
  }

  return (
    <>
      <ListRow
        title={TITLE}
        value={leafOffsetC === null ? 'Not set' : formatTemperatureDifference(leafOffsetC, formatter)}
        onPress={() => setIsEditing(true)}
      />
      <NumberSheet
        isOpen={isEditing}
        title={TITLE}
        message="Leaf temperature minus air temperature. It adds leaf VPD here and changes no target."
        label="Offset"
        hint={`Leaves are usually cooler than the air, for example ${formatOffsetInput(TYPICAL_OFFSET_C)}.`}
        limits={{ min: -maxOffset, max: maxOffset, unit: `°${temperatureUnit}` }}
        savedText={leafOffsetC === null ? '' : formatOffsetInput(leafOffsetC)}
        onSave={(offset) => saveOffset(roundTo(convertDifferenceToCelsius(offset, temperatureUnit), 2))}
        removal={
          leafOffsetC === null ? undefined : { label: 'Remove offset', onRemove: () => saveOffset(null) }
        }
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
