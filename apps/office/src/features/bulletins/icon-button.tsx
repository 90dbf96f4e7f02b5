import { ActionIcon } from '@mantine/core';
import type { IconType } from 'react-icons';

interface IconButtonProps {
  icon: IconType;
  label: string;
  isIdle?: boolean;
  onClick: () => void;
}

/** An idle button is not `disabled`, which would drop the focus of someone who has just used it. */
export function IconButton({ icon: Icon, label, isIdle, onClick }: IconButtonProps) {
  return (
    <ActionIcon
      variant="subtle"
      color="gray"
      size={40}
      title={label}
      aria-label={label}
      aria-disabled={isIdle}
      opacity={isIdle ? 0.35 : 1}
      onClick={onClick}
    >
      <Icon size={18} aria-hidden />
    </ActionIcon>
  );
}
