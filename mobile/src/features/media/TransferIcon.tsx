import type { ComponentProps, ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { useTransferFraction } from './useTransferFraction';

type TransferIconProps = ComponentProps<typeof Icon> & { attachmentId: string };

/** Shows the progress while the attachment's file is being transferred, and otherwise `icon`. */
export function TransferIcon({
  attachmentId,
  icon,
  size = 'large',
  color = 'secondary',
}: TransferIconProps): ReactElement {
  const fraction = useTransferFraction(attachmentId);
  if (fraction !== undefined) return <ProgressRing fraction={fraction} size={size} />;
  return <Icon icon={icon} size={size} color={color} />;
}
