import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';

interface DayStepButtonProps {
  step: 1 | -1;
  onStep: (step: 1 | -1) => void;
}

export function DayStepButton({ step, onStep }: DayStepButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={step === 1 ? ChevronRight : ChevronLeft}
      iconSize="medium"
      color="secondary"
      label={t(step === 1 ? 'calendar.nextDay' : 'calendar.previousDay')}
      onPress={() => onStep(step)}
    />
  );
}
