import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';

type Props = {
  title: string;
  /** Shown opposite the title. With `onCaptionPress` it is a link. */
  caption?: string;
  onCaptionPress?(): void;
  children?: ReactNode;
};

export function Section({ title, caption, onCaptionPress, children }: Props): ReactElement {
  const captionText = (
    <Text variant="caption" color="tertiary" numberOfLines={1}>
      {caption}
    </Text>
  );
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" variant="section" className="shrink">
          {title}
        </Text>
        {onCaptionPress ? (
          <Touchable
            label={`${title}, ${caption}`}
            onPress={() => onCaptionPress()}
            className="-my-3 min-h-touch min-w-touch items-end justify-center"
          >
            {captionText}
          </Touchable>
        ) : (
          <View className="max-w-[55%]">{captionText}</View>
        )}
      </View>
      {children}
    </View>
  );
}
