import type { TimePickerProps } from '@daybinder/mobile/src/device/timePicker';
import { useTheme } from '@daybinder/mobile/src/theme/theme';
import { radius, size, spacing, typography } from '@daybinder/mobile/src/theme/tokens';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

const INPUT_FORMAT = 'HH:mm';

export function TimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <input
      required
      type="time"
      aria-label={label}
      value={lightFormat(value, INPUT_FORMAT)}
      onChange={({ target }) => {
        if (target.value) onChange(parse(target.value, INPUT_FORMAT, value));
      }}
      style={{
        height: size.chip,
        paddingInline: spacing.md,
        border: 0,
        borderRadius: radius.round,
        background: colors.tint,
        color: colors.accent,
        fontFamily: typography.chipStrong.fontFamily,
        fontSize: typography.chipStrong.fontSize,
      }}
    />
  );
}
