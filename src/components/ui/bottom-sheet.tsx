import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, SPACING } from '@/theme/tokens';

import { SheetBackdrop, SheetBackground, SheetContainer, SheetHandle } from './bottom-sheet-parts';
import { getTalkBackProps, useIsSheetCovered } from './bottom-sheet-provider';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useAndroidBack } from './use-android-back';

export const IsInBottomSheetContext = createContext(false);

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

type Props = {
  title: string;
  message?: string;
  onClose(): void;
  /** False for content that handles vertical drags itself, such as a picker wheel. */
  isContentDraggable?: boolean;
  children: ReactNode;
};

/**
 * Open for as long as it is mounted: `{sheet.isOpen && <BottomSheet onClose={sheet.close} />}`. Its content
 * renders in a portal at the navigator's level, so contexts provided by the screen do not reach it.
 */
export function BottomSheet({
  title,
  message,
  onClose,
  isContentDraggable = true,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const navigation = use(NavigationContext);
  const isCovered = useIsSheetCovered();
  useAndroidBack(onClose);

  // A link or a tapped push opens its screen underneath the portal.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  function handleDismiss(): void {
    // The modal also reports the closing animation that follows unmounting, when another sheet may be open.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      stackBehavior="push"
      enableContentPanningGesture={isContentDraggable}
      topInset={insets.top + 12}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION_CONFIG}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          {...getTalkBackProps(isCovered)}
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-4 px-gutter"
          style={{ paddingBottom: insets.bottom + SPACING.gutter }}
        >
          <View>
            <View className="-mr-2.5 flex-row items-center gap-2">
              <Text role="heading" variant="header" className="flex-1 py-1.5">
                {title}
              </Text>
              <IconButton
                icon="close"
                variant="plain"
                color="secondary"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            {message !== undefined && <Text color="secondary">{message}</Text>}
          </View>
          <IsInBottomSheetContext value>{children}</IsInBottomSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
