import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { playSelectionHaptic } from '@/lib/haptics';

import { togglePlayer, type UpdateEntry } from '../event-entry';

const BACKGROUNDS_BY_MARK = {
  scorer: 'bg-accent',
  assist1: 'bg-info',
  assist2: 'bg-info',
  penalized: 'bg-danger',
};

export type PlayerMark = keyof typeof BACKGROUNDS_BY_MARK;

/** A tile has a fixed size, which its two lines fill at this text scale. */
const MAX_TILE_FONT_SCALE = 1.1;

type Props = {
  playerId: string;
  symbol: string;
  name: string;
  label: string;
  mark: PlayerMark | undefined;
  updateEntry: UpdateEntry;
};

export const JerseyTile = memo(function JerseyTile({
  playerId,
  symbol,
  name,
  label,
  mark,
  updateEntry,
}: Props): ReactElement {
  const { t } = useTranslation();
  const color = mark ? 'inverse' : 'primary';
  const markText = mark && t(`sheet.entry.marks.${mark}`);

  function handlePress(): void {
    playSelectionHaptic();
    updateEntry((entry) => togglePlayer(entry, playerId));
  }

  return (
    <Touchable
      role="checkbox"
      label={mark ? `${label}, ${markText}` : label}
      aria-checked={mark !== undefined}
      onPress={handlePress}
      className={`flex-1 items-center justify-center rounded-[14px] px-0.5 ${mark ? BACKGROUNDS_BY_MARK[mark] : 'bg-fill'}`}
    >
      <Text
        variant="numeralMedium"
        color={color}
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        className="-my-0.5"
      >
        {symbol}
      </Text>
      <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
        {name}
      </Text>
      {mark && (
        <View className="absolute -right-[3px] -top-[3px] rounded-full bg-textPrimary px-1 py-px">
          <Text variant="microStrong" color="inverse" allowFontScaling={false}>
            {markText}
          </Text>
        </View>
      )}
    </Touchable>
  );
});
