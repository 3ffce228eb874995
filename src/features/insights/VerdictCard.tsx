import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getVerdict, type Report } from '../../domain/insights/report';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { HeroRings } from '../../ui/HeroRings';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { describePeriod, describeScoredPeriod, type ReportContext } from './describeReport';
import { capitalizeText } from './describeTime';
import { EventGroupRow } from './EventGroupRow';

interface VerdictProps {
  report: Report;
  context: ReportContext;
}

function EventList({ report, context }: VerdictProps): ReactElement {
  const { groups } = report;
  return (
    <Card>
      <Stack>
        <Text role="heading" variant="title">
          {groups.length === 1 ? '1 thing to look at' : `${groups.length} things to look at`}
        </Text>
        <Text variant="caption" color="textMuted">
          {capitalizeText(describePeriod(report, context))}
          {groups.length > 1 && ' · worst first'}
        </Text>
      </Stack>
      {groups.map((group) => (
        <Fragment key={group.id}>
          <Divider />
          <EventGroupRow group={group} context={context} />
        </Fragment>
      ))}
    </Card>
  );
}

function AllClear({ report, context }: VerdictProps): ReactElement {
  return (
    <Card style={styles.allClear}>
      <HeroRings icon={Check} size={132} />
      <Stack gap="xs">
        <Text role="heading" variant="title" align="center">
          All clear
        </Text>
        <Text color="textMuted" align="center">
          Nothing went wrong {describeScoredPeriod(report, context)}.
        </Text>
      </Stack>
    </Card>
  );
}

export function VerdictCard({ report, context }: VerdictProps): ReactElement {
  const verdict = getVerdict(report);
  if (verdict === 'events') {
    return <EventList report={report} context={context} />;
  }
  if (verdict === 'allClear' && context.isCurrent) {
    return <AllClear report={report} context={context} />;
  }
  const period = describePeriod(report, context);
  const state = {
    allClear: {
      icon: Check,
      title: 'No problems found',
      message: `Nothing went wrong ${describeScoredPeriod(report, context)}. Later readings aren’t known yet.`,
    },
    incomplete: {
      icon: CircleQuestionMark,
      title: 'Only partly checked',
      message: `Some readings are missing ${period}. The rest show no problem.`,
    },
    noTargets: {
      icon: CircleQuestionMark,
      title: 'Only partly checked',
      message: `No problem showed ${period}. Nothing was compared with a target.`,
    },
    tooEarly: {
      icon: Hourglass,
      title: 'Too early to tell',
      message: 'The climate gets about an hour to reach the new targets.',
    },
    noReadings: {
      icon: CircleQuestionMark,
      title: 'No readings',
      message: `The controller recorded nothing ${period}.`,
    },
  }[verdict];
  return (
    <Card style={styles.neutral}>
      <EmptyState color="textMuted" {...state} />
    </Card>
  );
}

const styles = StyleSheet.create({
  allClear: { paddingVertical: spacing.xl },
  neutral: { paddingVertical: 0 },
});
