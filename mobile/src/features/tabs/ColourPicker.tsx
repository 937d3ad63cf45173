import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { ACCENT_NAMES, ACCENTS, getTabColour, type AccentName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { radius, size } from '../../theme/tokens';

/** The halves share a line when they fit, and otherwise wrap into two even lines. */
const PALETTE_HALVES = [ACCENT_NAMES.slice(0, 4), ACCENT_NAMES.slice(4)];

interface ColourPickerProps {
  selectedColour: string;
  onSelect: (colour: string) => void;
}

export function ColourPicker({ selectedColour, onSelect }: ColourPickerProps): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();

  function renderSwatch(accentName: AccentName): ReactElement {
    const colour = getTabColour(accentName);
    const isSelected = colour === selectedColour;
    return (
      <Touchable
        key={accentName}
        role="radio"
        aria-checked={isSelected}
        aria-label={t(`tabs.colours.${accentName}`)}
        onPress={() => onSelect(colour)}
        style={styles.touchTarget}
      >
        <View style={[styles.swatch, { backgroundColor: ACCENTS[accentName][scheme].accent }]}>
          {isSelected && <Icon icon={Check} color="onAccent" />}
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('tabs.form.colour')} style={styles.palette}>
      {PALETTE_HALVES.map((half) => (
        <View key={half[0]} style={styles.half}>
          {half.map(renderSwatch)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around' },
  touchTarget: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: size.chip,
    height: size.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
