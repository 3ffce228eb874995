import { useIsFocused } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Workflow from 'lucide-react-native/icons/workflow';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RecordListStatus } from '../../components/records/RecordListStatus';

import { MINUTE_MS } from '../../domain/time';
import { useSession } from '../../state/ControllerScope';
import { useCanRequest, useLiveState } from '../../state/liveHooks';
import { usePolledRules } from '../../state/queries/rules';
import { useNow } from '../../state/useNow';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/ListScreen';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { useIsNarrowLayout } from '../../ui/useIsNarrowLayout';
import { NewRuleSheet } from './NewRuleSheet';
import { RuleCard } from './RuleCard';
import { useEquipment } from './useEquipment';

export function RuleList({ notice }: { notice: ReactNode }): ReactElement {
  const session = useSession();
  const canRequest = useCanRequest();
  const equipment = useEquipment();
  const nowMs = useNow(MINUTE_MS);
  // With large text, a fixed footer would leave little room for the list.
  const isNarrow = useIsNarrowLayout();
  const isFocused = useIsFocused();
  // Until a poll has succeeded, every sensor would appear to be missing.
  const hasEquipment = useLiveState(({ lastSeenAtMs }) => lastSeenAtMs !== null);
  const query = usePolledRules(isFocused && hasEquipment);
  const rules = hasEquipment ? query.data : undefined;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const newRuleAction = { label: 'New rule', onPress: () => setIsSheetOpen(true) };

  const layout = { isInsideTabs: true, onRefresh: () => (canRequest ? query.refetch() : session.refresh()) };
  const newRuleButton = <Button icon={Plus} {...newRuleAction} />;
  const status = (
    <>
      {notice}
      <RecordListStatus pluralNoun="rules" query={query} />
    </>
  );

  return (
    <>
      {rules?.length ? (
        <ListScreen
          {...layout}
          data={rules}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <RuleCard rule={item} equipment={equipment} nowMs={nowMs} />}
          windowSize={7}
          ListHeaderComponent={
            <>
              <View />
              {status}
              {isNarrow && newRuleButton}
            </>
          }
          ListHeaderComponentStyle={styles.header}
          footer={!isNarrow && newRuleButton}
        />
      ) : (
        <Screen {...layout}>
          {status}
          {rules && (
            <EmptyState
              icon={Workflow}
              title="No rules yet"
              message="A rule switches a fan, light or relay when a reading crosses a limit."
              action={newRuleAction}
            />
          )}
        </Screen>
      )}
      {isSheetOpen && (
        <NewRuleSheet
          existingNames={rules?.map(({ name }) => name) ?? []}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the gap after the header's leading empty view, so a header without notices takes no space.
  header: { gap: spacing.md, marginTop: -spacing.md },
});
