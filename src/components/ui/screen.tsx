import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { OfflineBar } from './offline-bar';
import { Stripes } from './stripes';
import { Text } from './text';
import { Touchable } from './touchable';

type FrameProps = {
  /** Below the title bar, inside the striped area: tabs or a hero. It sets its own gutters. */
  headerContent?: ReactNode;
  /** Behind the stripes, usually an IdentityGradient. */
  headerBackground?: ReactNode;
  children: ReactNode;
};

/** The striped header, the offline bar and the body. Screens use it through Screen or TabScreen. */
function ScreenFrame({
  titleBar,
  headerContent,
  headerBackground,
  children,
}: FrameProps & { titleBar?: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <View
        className="overflow-hidden border-b border-border bg-surfaceHeader"
        style={{ paddingTop: insets.top }}
      >
        {headerBackground}
        <Stripes />
        {titleBar}
        {headerContent}
      </View>
      <OfflineBar />
      <View className="flex-1">{children}</View>
    </View>
  );
}

type TitleProps = {
  title: string;
  subtitle?: string;
  /** Makes the title a picker. */
  onTitlePress?(): void;
};

function ScreenTitle({ title, subtitle, onTitlePress }: TitleProps): ReactElement {
  const content = (
    <View className="min-h-touch items-center justify-center">
      <Text role="heading" variant="header" numberOfLines={1}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <View className="max-w-full flex-row items-center gap-1">
          <Text variant="caption" color="secondary" numberOfLines={1} className="shrink">
            {subtitle}
          </Text>
          {onTitlePress && <Icon name="caret-down" size={10} color="secondary" />}
        </View>
      )}
    </View>
  );
  if (!onTitlePress) return content;
  return (
    <Touchable label={`${title}, ${subtitle}`} onPress={() => onTitlePress()}>
      {content}
    </Touchable>
  );
}

type ScreenProps = FrameProps & TitleProps & { /** One IconButton. */ action?: ReactNode };

/** A pushed screen: a back button, a centred title and at most one action. */
export function Screen({ title, subtitle, onTitlePress, action, ...frameProps }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const titleBar = (
    <View className="flex-row items-center gap-2 px-gutter py-2">
      <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      <View className="flex-1">
        <ScreenTitle title={title} subtitle={subtitle} onTitlePress={onTitlePress} />
      </View>
      <View className="min-w-touch">{action}</View>
    </View>
  );
  return <ScreenFrame titleBar={titleBar} {...frameProps} />;
}

type TabScreenProps = FrameProps & { title: string | ReactElement; actions?: ReactNode };

/** The root of a tab: a page title at the left and IconButtons at the right. */
export function TabScreen({ title, actions, ...frameProps }: TabScreenProps): ReactElement {
  const titleBar = (
    <View className="min-h-[60px] flex-row items-center gap-2.5 px-gutter py-2">
      <View className="flex-1 items-start">
        {typeof title === 'string' ? (
          <Text role="heading" variant="pageTitle" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
  return <ScreenFrame titleBar={titleBar} {...frameProps} />;
}
