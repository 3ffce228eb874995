import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { Fragment, useState, type ReactElement } from 'react';

import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
// Written by scripts/writeLicenses.ts.
import licenses from './licenses.json';

/** Inserts a zero-width space, so that a long scoped package name can wrap. */
function allowBreakAfterScope(name: string): string {
  return name.replace('/', '/\u200B');
}

export function LicensesScreen(_props: StaticScreenProps<undefined>): ReactElement {
  const navigation = useNavigation();
  const [openName, setOpenName] = useState<string | null>(null);
  const openLicense = licenses.find(({ name }) => name === openName);
  return (
    <Screen header={<ScreenHeader title="Licences" onBack={navigation.goBack} />}>
      <Text color="textMuted">This app is built with these open-source works.</Text>
      <Card gap="sm">
        {licenses.map(({ name, identifier }, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <ListRow
              title={allowBreakAfterScope(name)}
              subtitle={identifier}
              onPress={() => setOpenName(name)}
            />
          </Fragment>
        ))}
      </Card>
      {openLicense && (
        <Sheet title={allowBreakAfterScope(openLicense.name)} onClose={() => setOpenName(null)}>
          {openLicense.paragraphs.map((paragraph, index) => (
            <Text key={index} variant="caption">
              {paragraph}
            </Text>
          ))}
        </Sheet>
      )}
    </Screen>
  );
}
