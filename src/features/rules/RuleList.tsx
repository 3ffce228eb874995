import { useIsFocused } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Workflow from 'lucide-react-native/icons/workflow';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MINUTE_MS } from '../../domain/time';
import { useSession } from '../../state/ControllerScope';
import { useLiveState } from '../../state/liveHooks';
import { usePolledRules } from '../../state/queries/rules';
import { RecordListStatus } from '../../state/records/RecordListStatus';
import { useNow } from '../../state/useNow';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/ListScreen';
import { spacing } from '../../ui/theme';
import { NewRuleSheet } from './NewRuleSheet';
import { RuleCard } from './RuleCard';
import { useEquipment } from './useEquipment';

export function RuleList({ notice }: { notice: ReactNode }): ReactElement {
  const session = useSession();
  const equipment = useEquipment();
  const nowMs = useNow(MINUTE_MS);
  const isFocused = useIsFocused();
  // Until a poll has succeeded, every sensor would appear to be missing.
  const hasEquipment = useLiveState(({ lastSeenAtMs }) => lastSeenAtMs !== null);
  const query = usePolledRules(isFocused && hasEquipment);
  const rules = hasEquipment ? query.data : undefined;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const newRuleAction = { label: 'New rule', onPress: () => setIsSheetOpen(true) };

  return (
    <>
      <ListScreen
        isInsideTabs
        data={rules}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RuleCard rule={item} equipment={equipment} nowMs={nowMs} />}
        windowSize={7}
        onRefresh={() => Promise.all([session.refresh(), query.refetch()])}
        ListHeaderComponent={
          <>
            {notice}
            <RecordListStatus pluralNoun="rules" query={query} />
          </>
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          rules && (
            <EmptyState
              icon={Workflow}
              title="No rules yet"
              message="A rule switches a fan, light or relay when a reading crosses a limit."
              action={newRuleAction}
            />
          )
        }
        footer={rules?.length ? <Button icon={Plus} {...newRuleAction} /> : null}
      />
      {isSheetOpen && (
        <NewRuleSheet
          existingNames={rules?.map(({ name }) => name) ?? []}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
