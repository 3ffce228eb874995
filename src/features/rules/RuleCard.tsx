import { useNavigation } from '@react-navigation/native';
import Unplug from 'lucide-react-native/icons/unplug';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isReachable } from '../../domain/connection';
import { findRuleChannel, findRuleSensor, type Equipment } from '../../domain/rules/equipment';
import type { Rule } from '../../domain/rules/rule';
import { useController, useFormatter } from '../../state/ControllerScope';
import { useLiveState } from '../../state/liveHooks';
import { RULE_TYPE } from '../../state/records/recordTypes';
import { useRecordWriter } from '../../state/records/useRecordWriter';
import { useWriteStatus } from '../../state/records/useWriteStatus';
import { SENSOR_APPEARANCE } from '../../ui/appearance';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Switch } from '../../ui/Switch';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/theme';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';
import { RuleSentence } from './RuleSentence';

const SWITCH_CLEARANCE = 58;

interface RuleCardProps {
  rule: Rule;
  equipment: Equipment;
  nowMs: number;
}

function RuleHeading({ rule, equipment, nowMs }: RuleCardProps): ReactElement {
  const formatter = useFormatter();
  const isNarrow = useIsNarrowLayout();
  const sensor = findRuleSensor(rule, equipment);
  const { icon, color } = sensor
    ? SENSOR_APPEARANCE[sensor.type]
    : { icon: Unplug, color: 'warning' as const };
  return (
    <Row gap="md" style={styles.heading}>
      {!isNarrow && <IconBadge icon={icon} color={rule.enabled ? color : 'textMuted'} />}
      <Stack flex={1}>
        <Text variant="heading">{rule.name}</Text>
        <Text variant="caption" color="textMuted">
          {rule.lastTriggeredAtMs === null
            ? 'Never triggered'
            : `Last triggered ${formatter.formatTimestamp(rule.lastTriggeredAtMs, nowMs)}`}
        </Text>
      </Stack>
    </Row>
  );
}

function MissingTag({ noun }: { noun: 'sensor' | 'channel' }): ReactElement {
  return (
    <Row gap="sm" wrap>
      <Tag label={`${noun} missing`} tone="warning" />
      <Text variant="caption" color="textMuted">{`Tap to choose another ${noun}.`}</Text>
    </Row>
  );
}

export const RuleCard = memo(function RuleCard(props: RuleCardProps): ReactElement {
  const { rule, equipment } = props;
  const navigation = useNavigation();
  const controllerId = useController().id;
  const isConnected = useLiveState(({ status }) => isReachable(status));
  const writer = useRecordWriter(RULE_TYPE);
  const { isPending, error, clearError, runExclusively, reportResult } = useWriteStatus();
  const hasSensor = findRuleSensor(rule, equipment) !== undefined;
  const hasChannel = findRuleChannel(rule, equipment) !== undefined;
  const canToggle = rule.enabled || (hasSensor && hasChannel);

  async function saveEnabled(enabled: boolean): Promise<void> {
    const verb = enabled ? 'enabled' : 'disabled';
    const result = await writer.updateFields(rule.id, { enabled });
    reportResult(result, { success: `Rule ${verb}`, failure: `Rule not ${verb}` });
  }

  return (
    <Stack gap="sm">
      <Card onPress={() => navigation.navigate('RuleEditor', { controllerId, rule })}>
        <RuleHeading {...props} />
        <RuleSentence rule={rule} equipment={equipment} />
        {!hasSensor && <MissingTag noun="sensor" />}
        {!hasChannel && <MissingTag noun="channel" />}
      </Card>
      {/* A sibling of the card, because a screen reader cannot reach a control inside a button. */}
      <View style={styles.switch}>
        <Switch
          label={rule.name}
          value={rule.enabled}
          isBusy={isPending}
          disabled={!isConnected || !canToggle}
          onValueChange={(enabled) => runExclusively(() => saveEnabled(enabled))}
        />
      </View>
      {error && <Notice tone="danger" {...error} actions={[{ label: 'Dismiss', onPress: clearError }]} />}
    </Stack>
  );
});

const styles = StyleSheet.create({
  heading: { minHeight: MIN_TOUCH_SIZE, marginEnd: SWITCH_CLEARANCE },
  switch: { position: 'absolute', top: spacing.lg, end: spacing.lg },
});
