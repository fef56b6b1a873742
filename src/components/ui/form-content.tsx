import { type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '@/theme/tokens';

import { ActionBar } from './action-bar';

type Props = { children: ReactNode; /** The submit button. */ footer: ReactNode };

/** A form's body. The focused field and the footer stay above the keyboard. */
export function FormContent({ children, footer }: Props): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.section}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ gap: SPACING.gutter, padding: SPACING.gutter }}
      >
        {children}
      </KeyboardAwareScrollView>
      <ActionBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</ActionBar>
    </>
  );
}
