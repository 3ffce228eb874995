import { useNavigation, type NavigationProp, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionNotice } from '../../features/controllers/ConnectionNotice';
import { ProfileList } from '../../features/profiles/ProfileList';
import { RuleList } from '../../features/rules/RuleList';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Stack } from '../../ui/Stack';
import { spacing } from '../../ui/theme';

const SEGMENTS = [
  { value: 'profiles', label: 'Profiles' },
  { value: 'rules', label: 'Rules' },
] as const;

type AutomationParams = { segment: 'profiles' | 'rules' };

export function AutomationTab({ route }: StaticScreenProps<AutomationParams | undefined>): ReactElement {
  const navigation = useNavigation<NavigationProp<{ Automation: AutomationParams }>>();
  const segment = route.params?.segment ?? 'profiles';
  const List = segment === 'profiles' ? ProfileList : RuleList;
  return (
    <Stack flex={1}>
      <View style={styles.segments}>
        <SegmentedControl
          label="Automation"
          options={SEGMENTS}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      </View>
      <List notice={<ConnectionNotice />} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
