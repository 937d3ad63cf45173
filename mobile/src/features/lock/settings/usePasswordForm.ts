import { useState } from 'react';
import { useRuntime } from '../../../startup/runtime';
import { isBelowMinimumLength } from '../password';

export type PasswordAction = 'create' | 'change' | 'remove';
export type FieldName = 'currentPassword' | 'newPassword' | 'confirmation';
type FieldValues = Record<FieldName, string>;

interface FieldError {
  field: FieldName;
  code: 'emptyPassword' | 'wrongPassword' | 'tooShort' | 'mismatch';
}

interface PasswordForm {
  fields: FieldName[];
  values: FieldValues;
  fieldError: FieldError | null;
  status: 'editing' | 'saving' | 'failed';
  setValue: (field: FieldName, value: string) => void;
  /** Resolves to true once the change is stored. */
  submitForm: () => Promise<boolean>;
}

const FIELDS_BY_ACTION: Record<PasswordAction, FieldName[]> = {
  create: ['newPassword', 'confirmation'],
  change: ['currentPassword', 'newPassword', 'confirmation'],
  remove: ['currentPassword'],
};

function findFieldError(action: PasswordAction, values: FieldValues): FieldError | null {
  if (action !== 'create' && values.currentPassword === '') {
    return { field: 'currentPassword', code: 'emptyPassword' };
  }
  if (action === 'remove') return null;
  if (isBelowMinimumLength(values.newPassword)) return { field: 'newPassword', code: 'tooShort' };
  if (values.confirmation !== values.newPassword)
    return { field: 'confirmation', code: 'mismatch' };
  return null;
}

export function usePasswordForm(action: PasswordAction): PasswordForm {
  const { passwordStore } = useRuntime().lock;
  const [values, setValues] = useState({ currentPassword: '', newPassword: '', confirmation: '' });
  const [fieldError, setFieldError] = useState<FieldError | null>(null);
  const [status, setStatus] = useState<PasswordForm['status']>('editing');

  /** Resolves to false if the current password is refused. */
  async function applyAction(): Promise<boolean> {
    const { currentPassword, newPassword } = values;
    if (action === 'remove') return passwordStore.removePassword(currentPassword);
    if (action === 'change') return passwordStore.changePassword(currentPassword, newPassword);
    await passwordStore.createPassword(newPassword);
    return true;
  }

  async function submitForm(): Promise<boolean> {
    const error = findFieldError(action, values);
    setFieldError(error);
    if (error) return false;
    setStatus('saving');
    try {
      if (await applyAction()) return true;
      setFieldError({ field: 'currentPassword', code: 'wrongPassword' });
      setStatus('editing');
    } catch {
      setStatus('failed');
    }
    return false;
  }

  return {
    fields: FIELDS_BY_ACTION[action],
    values,
    fieldError,
    status,
    setValue(field, value) {
      setValues((previous) => ({ ...previous, [field]: value }));
      setFieldError(null);
    },
    submitForm,
  };
}
