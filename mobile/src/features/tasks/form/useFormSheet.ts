import { useState } from 'react';
import { Keyboard } from 'react-native';

/** Holds the name of the open sheet. Opening one hides the keyboard, which would cover it. */
export function useFormSheet<Name>(): [Name | null, (name: Name | null) => void] {
  const [openSheet, setOpenSheet] = useState<Name | null>(null);

  function changeSheet(name: Name | null): void {
    if (name !== null) Keyboard.dismiss();
    setOpenSheet(name);
  }

  return [openSheet, changeSheet];
}
