import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/ChipGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { PRIORITIES } from '../taskFields';
import type { TaskFieldsProps } from './useTaskDraft';

export function PriorityField({ fields, onChange }: TaskFieldsProps): ReactElement {
  const { t } = useTranslation();
  const label = t('tasks.form.priority');
  const options = PRIORITIES.map((value) => ({
    value,
    label: t(`tasks.priorities.${value}`),
  })).reverse();
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <ChipGroup
        label={label}
        options={options}
        selectedValue={fields.priority}
        onSelect={(priority) => onChange({ priority })}
      />
    </>
  );
}
