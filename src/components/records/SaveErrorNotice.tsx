import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Notice } from '../../ui/Notice';
import { radius } from '../../ui/theme';

/** Leaves room for the form when the message is long or the text is large. */
const MAX_WINDOW_FRACTION = 0.35;

interface SaveErrorNoticeProps {
  title: string;
  message: string;
  onDismiss: () => void;
}

export function SaveErrorNotice({ title, message, onDismiss }: SaveErrorNoticeProps): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={{ maxHeight, borderRadius: radius.button }}
    >
      <Notice
        tone="danger"
        title={title}
        message={message}
        actions={[{ label: 'Dismiss', onPress: onDismiss }]}
      />
    </ScrollView>
  );
}
