import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { createUniqueName } from '../../domain/defaultName';

import type { PartialRule } from '../../domain/rules/partialRule';
import {
  BLANK_RULE,
  createRuleFromTemplate,
  RULE_TEMPLATE_IDS,
  RULE_TEMPLATES,
  type RuleTemplateId,
} from '../../domain/rules/ruleTemplates';
import { useController } from '../../state/ControllerScope';
import { useReadings } from '../../state/liveHooks';
import { useActiveProfile } from '../../state/queries/profiles';
import { SENSOR_APPEARANCE } from '../../ui/appearance';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useEquipment } from './useEquipment';

const TEMPLATE_SUBTITLES: Record<RuleTemplateId, { available: string; unavailable: string }> = {
  vent: { available: 'Runs a fan when humidity is too high.', unavailable: 'Needs a humidity sensor.' },
  cool: { available: 'Runs a fan when the air is too warm.', unavailable: 'Needs a temperature sensor.' },
  water: {
    available: 'Runs the pump briefly when the soil is dry.',
    unavailable: 'Needs a soil moisture sensor.',
  },
};

interface NewRuleSheetProps {
  existingNames: string[];
  onClose: () => void;
}

export function NewRuleSheet({ existingNames, onClose }: NewRuleSheetProps): ReactElement {
  const navigation = useNavigation();
  const controllerId = useController().id;
  const sensors = useReadings().filter(({ hasTarget }) => hasTarget);
  const { channels } = useEquipment();
  const activeProfile = useActiveProfile() ?? null;

  function openEditor(rule: PartialRule): void {
    onClose();
    navigation.navigate('RuleEditor', { controllerId, rule });
  }

  function openTemplate(id: RuleTemplateId): void {
    const rule = createRuleFromTemplate(id, { sensors, channels, activeProfile });
    openEditor({ ...rule, name: createUniqueName(rule.name, existingNames) });
  }

  return (
    <Sheet title="New rule" onClose={onClose}>
      <Text color="textMuted">Choose a starting point. You can change everything before you save.</Text>
      {RULE_TEMPLATE_IDS.map((id) => {
        const { sensorType, fields } = RULE_TEMPLATES[id];
        const row = { ...SENSOR_APPEARANCE[sensorType], title: fields.name };
        const { available, unavailable } = TEMPLATE_SUBTITLES[id];
        // A disabled row would fade the reason below a readable contrast.
        return sensors.some(({ type }) => type === sensorType) ? (
          <ListRow key={id} {...row} subtitle={available} onPress={() => openTemplate(id)} />
        ) : (
          <ListRow key={id} {...row} subtitle={unavailable} color="textMuted" />
        );
      })}
      <ListRow
        icon={Pencil}
        title="Start from scratch"
        subtitle="Any sensor, any channel."
        onPress={() => openEditor(BLANK_RULE)}
      />
    </Sheet>
  );
}
