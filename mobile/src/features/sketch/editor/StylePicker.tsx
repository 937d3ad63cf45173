import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../theme/theme';
import { radius, size, spacing } from '../../../theme/tokens';
import { INK_COLOURS, WIDTH_NAMES, type ToolStyle, type WidthName } from '../tools';

const COLOUR_NAMES = Object.keys(INK_COLOURS) as (keyof typeof INK_COLOURS)[];
const SWATCH_DIAMETER = 26;
const DOT_DIAMETERS: Record<WidthName, number> = { thin: 4, medium: 9, thick: 15 };
const NEXT_WIDTH: Record<WidthName, WidthName> = { thin: 'medium', medium: 'thick', thick: 'thin' };
/** A narrower window has no room for eight touch targets, so one button steps through the widths. */
const MIN_FULL_WINDOW_WIDTH = 360;

interface StylePickerProps {
  value: ToolStyle;
  onChange: (changes: Partial<ToolStyle>) => void;
}

export function StylePicker({ value, onChange }: StylePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < MIN_FULL_WINDOW_WIDTH;

  function renderDot(widthName: WidthName): ReactElement {
    const diameter = DOT_DIAMETERS[widthName];
    return (
      <View style={[styles.ring, widthName === value.widthName && styles.selectedWidth]}>
        <View style={[styles.dot, { width: diameter, height: diameter }]} />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <View role="radiogroup" aria-label={t('sketch.colour.title')} style={styles.colours}>
        {COLOUR_NAMES.map((name) => {
          const colour = INK_COLOURS[name];
          const isSelected = colour === value.colour;
          const ringStyle = name === 'black' ? styles.blackRing : { borderColor: colour };
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`sketch.colour.${name}`)}
              aria-checked={isSelected}
              onPress={() => onChange({ colour })}
              style={styles.option}
            >
              <View style={[styles.ring, isSelected && ringStyle]}>
                <View
                  style={[
                    styles.swatch,
                    name === 'black' && styles.blackSwatch,
                    { backgroundColor: colour },
                  ]}
                />
              </View>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.divider} />
      {isNarrow ? (
        <Touchable
          aria-label={t('sketch.width.step', { name: t(`sketch.width.${value.widthName}`) })}
          onPress={() => onChange({ widthName: NEXT_WIDTH[value.widthName] })}
          style={styles.option}
        >
          {renderDot(value.widthName)}
        </Touchable>
      ) : (
        <View role="radiogroup" aria-label={t('sketch.width.title')} style={styles.widths}>
          {WIDTH_NAMES.map((widthName) => (
            <Touchable
              key={widthName}
              role="radio"
              aria-label={t(`sketch.width.${widthName}`)}
              aria-checked={widthName === value.widthName}
              onPress={() => onChange({ widthName })}
              style={styles.option}
            >
              {renderDot(widthName)}
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scheme }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  colours: { flexGrow: COLOUR_NAMES.length, flexDirection: 'row' },
  widths: { flexGrow: WIDTH_NAMES.length, flexDirection: 'row' },
  option: {
    flexGrow: 1,
    minWidth: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: size.chip,
    height: size.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.round,
  },
  swatch: { width: SWATCH_DIAMETER, height: SWATCH_DIAMETER, borderRadius: radius.round },
  // Black ink has the colour of the dark surface.
  blackRing: { borderColor: colors.text },
  blackSwatch: { borderWidth: scheme === 'dark' ? 1 : 0, borderColor: colors.secondary },
  selectedWidth: { backgroundColor: colors.border },
  dot: { backgroundColor: colors.text, borderRadius: radius.round },
  divider: { width: 1, height: spacing.xxl, backgroundColor: colors.border },
}));
