import { useState, type ComponentProps, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { DiscardDialog } from './DiscardDialog';
import { Sheet } from './Sheet';

interface FormSheetProps extends ComponentProps<typeof Sheet> {
  hasUnsavedChanges: boolean;
}

/** A Sheet that asks before a tap outside, a drag or Android Back discards its input. */
export function FormSheet({
  sheet,
  hasUnsavedChanges,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function requestConfirmation(): void {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  return (
    <Sheet
      {...sheetProps}
      sheet={hasUnsavedChanges ? { ...sheet, close: requestConfirmation } : sheet}
    >
      {children}
      {/* iOS presents a second modal only from inside the first. */}
      {isConfirming && (
        <DiscardDialog onConfirm={() => sheet.close()} onClosed={() => setIsConfirming(false)} />
      )}
    </Sheet>
  );
}
