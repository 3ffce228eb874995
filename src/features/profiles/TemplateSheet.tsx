import type { ReactElement } from 'react';
import { PHASES } from '../../domain/profiles/profile';

import { PROFILE_TEMPLATES } from '../../domain/profiles/templates';
import { useFormatter } from '../../state/ControllerScope';
import { PHASE_APPEARANCE } from '../../ui/appearance';
import { keepNumbersAttached } from '../../ui/keepNumbersAttached';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { formatLightHours, formatTargets } from './profileText';
import { roundTemperatures } from './roundTemperatures';
import { useProfileNavigation } from './useProfileNavigation';

export function TemplateSheet({ onClose }: { onClose: () => void }): ReactElement {
  const formatter = useFormatter();
  const { createProfile } = useProfileNavigation();
  return (
    <Sheet title="Start from a phase" onClose={onClose}>
      <Text color="textMuted">
        These are common starting points. Adjust them to your plants before you save.
      </Text>
      {PHASES.map((phase) => {
        const template = roundTemperatures(PROFILE_TEMPLATES[phase], formatter.options.temperatureUnit);
        const { temperature, humidity } = formatTargets(template, formatter);
        const facts = [formatLightHours(template.lightSchedule), temperature, humidity];
        return (
          <ListRow
            key={phase}
            {...PHASE_APPEARANCE[phase]}
            title={phase}
            subtitle={facts.map(keepNumbersAttached).join(' · ')}
            onPress={() => {
              onClose();
              createProfile(template);
            }}
          />
        );
      })}
    </Sheet>
  );
}
