import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState, type IconName } from '@/components/ui';

type Props = { icon: IconName; title: string; message: string };

/** The drawing and explanation above a short form. The form's own padding replaces most of EmptyState's. */
export function FormIntroduction(props: Props): ReactElement {
  return (
    <View className="-mx-gutter -my-7">
      <EmptyState {...props} />
    </View>
  );
}
