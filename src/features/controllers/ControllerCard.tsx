import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatAddress } from '../../domain/address';
import { getCurrentAddress } from '../../domain/controller';
import { useActiveControllerId } from '../../state/AppRuntimeContext';
import { useActivateController } from '../../state/controllerActions';
import { useController } from '../../state/ControllerScope';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ControllerSummary } from './ControllerSummary';
import { describeSummary, useSummaryModel } from './summaryModel';

export function ControllerCard(): ReactElement {
  const navigation = useNavigation();
  const controller = useController();
  const { id, name, location } = controller;
  const isActive = useActiveControllerId() === id;
  const activateController = useActivateController();
  const model = useSummaryModel();
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={describeSummary(model)}
        onPress={() => navigation.navigate('ControllerDetail', { controllerId: id })}
      >
        <ControllerSummary model={model} trailingIcon={{ icon: ChevronRight, color: 'textMuted' }} />
      </Touchable>
      <Stack gap="xs">
        <Divider />
        <Row wrap justify="space-between" style={styles.footer}>
          <Text variant="caption" color="textMuted">
            {`${location} · ${formatAddress(getCurrentAddress(controller))}`}
          </Text>
          {isActive ? (
            <Row style={styles.activeTag}>
              <Tag label="Active" tone="accent" />
            </Row>
          ) : (
            <Button
              label="Set active"
              accessibilityLabel={`Set active: ${name}`}
              variant="text"
              onPress={() => void activateController()}
            />
          )}
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  footer: { columnGap: spacing.md },
  activeTag: { minHeight: MIN_TOUCH_SIZE },
});
