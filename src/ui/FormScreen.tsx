import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { InvalidFieldsContext, measureTopmostOffset } from './invalidFields';
import { ScreenFrame, useScreenContentStyle, type ScreenLayout } from './ScreenFrame';

/** Leaves room for a card's title above a field, and for an error below it. */
const FIELD_CLEARANCE = 56;

interface FormScreenProps extends ScreenLayout {
  /** react-hook-form's `formState.submitCount`. Each change scrolls to the first field with an error. */
  submitCount?: number;
  children: ReactNode;
}

export function FormScreen({ submitCount = 0, children, ...layout }: FormScreenProps): ReactElement {
  const contentStyle = useScreenContentStyle(layout);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    if (submitCount > 0 && invalidFields.size > 0 && contentRef.current) {
      void measureTopmostOffset(invalidFields, contentRef.current).then((offset) =>
        scrollViewRef.current?.scrollTo({
          y: Math.max(offset - FIELD_CLEARANCE, 0),
          animated: !isMotionReduced,
        }),
      );
    }
  }, [submitCount, invalidFields, isMotionReduced]);

  return (
    <ScreenFrame {...layout} onFooterHeightChange={setFooterHeight}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        contentContainerStyle={{ flexGrow: 1 }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <View ref={contentRef} collapsable={false} style={contentStyle}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
