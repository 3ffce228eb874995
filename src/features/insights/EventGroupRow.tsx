import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ReportEvent } from '../../domain/insights/event';
import type { EventGroup } from '../../domain/insights/eventGroups';
import { useSession } from '../../state/ControllerScope';
import { useLiveState } from '../../state/liveHooks';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';
import { describeEventPeak, describeEventTime, describeGroupTitle, listGroupDetails } from './describeEvents';
import type { ReportContext } from './describeReport';
import { EVENT_APPEARANCE } from './eventAppearance';

/** The width of a list row's icon and its gap. */
const ICON_INDENT = 52;
/** Several sensors of these types are checked, so their events name the sensor. */
const REPEATABLE_TYPES = new Set(['VPD', 'CO2', 'Light', 'SoilMoisture']);

export function EventGroupRow({
  group,
  context,
}: {
  group: EventGroup;
  context: ReportContext;
}): ReactElement {
  const navigation = useNavigation();
  const { controllerId } = useSession();
  const [isExpanded, setIsExpanded] = useState(false);
  const isNarrow = useIsNarrowLayout();
  const { events } = group;
  const [{ kind, reading }] = events;
  const { icon, color } = EVENT_APPEARANCE[kind];
  const hasSimilarSensors = useLiveState(
    ({ sensors }) => sensors.filter(({ type }) => type === reading.type).length > 1,
  );
  const namesSensor = hasSimilarSensors && kind !== 'powerCut' && REPEATABLE_TYPES.has(reading.type);
  const isOngoing = context.isCurrent && events.some((event) => event.isOngoing);
  const title = describeGroupTitle(group, context);
  const toggleLabel = isExpanded ? 'Show less' : `Show all ${events.length}`;

  function openEvent({ startMs, endMs }: ReportEvent): void {
    navigation.navigate('SensorDetail', {
      controllerId,
      sensorId: reading.id,
      focusRange: { startMs, endMs },
    });
  }

  return (
    <Stack>
      <ListRow
        icon={isNarrow ? undefined : icon}
        color={color}
        title={title}
        subtitle={[...(namesSensor ? [reading.label] : []), ...listGroupDetails(group, context)].join('\n')}
        onPress={() => openEvent(events[0])}
      />
      <Stack gap="sm" style={!isNarrow && styles.indented}>
        {(isOngoing || events.length > 1) && (
          <Row wrap style={events.length > 1 ? styles.actions : styles.tagOnly}>
            {isOngoing && <Tag label="Still going on" tone="warning" />}
            {events.length > 1 && (
              <Button
                variant="text"
                label={toggleLabel}
                accessibilityLabel={`${toggleLabel}: ${title}`}
                onPress={() => setIsExpanded(!isExpanded)}
              />
            )}
          </Row>
        )}
        {isExpanded &&
          events.map((event) => (
            <ListRow
              key={event.startMs}
              title={describeEventTime(event, context)}
              subtitle={describeEventPeak(event, context.formatter)}
              onPress={() => openEvent(event)}
            />
          ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  indented: { marginStart: ICON_INDENT },
  // The button's touch target extends into the gap below the row.
  actions: { columnGap: 12, marginBottom: -10 },
  tagOnly: { marginTop: 6 },
});
