import { Text, UnstyledButton, VisuallyHidden } from '@mantine/core';
import type { Parish } from '@parish/contract';
import { dotted } from '@parish/presentation';
import { categoryColours } from '../events/category-mark';
import { categoryNames } from '../events/words';
import type { DraftRow } from './draft';
import { OutcomeBadge } from './entry-marks';
import classes from './week.module.css';
import { detailsOf, hoursOf, limitsOf } from './words';

interface Props {
  row: DraftRow;
  dayName: string;
  comingChange: string | undefined;
  parish: Parish;
  onClick: () => void;
}

export function TimeCard({ row, dayName, comingChange, parish, onClick }: Props) {
  const action = row.isRemoved ? 'Put back' : 'Change';
  const limits = dotted(limitsOf(row, dayName), comingChange);
  const details = detailsOf(row, parish);

  return (
    <UnstyledButton
      className={classes.time}
      style={{ '--category': categoryColours[row.category] }}
      data-removed={row.isRemoved}
      data-limited={limits !== ''}
      onClick={onClick}
    >
      <VisuallyHidden>{`${action} ${dayName} `}</VisuallyHidden>
      <Text span size="sm" fw={700} td={row.isRemoved ? 'line-through' : undefined}>
        {hoursOf(row)}
      </Text>
      <Text span size="sm">
        {categoryNames[row.category]}
      </Text>
      <Text span size="xs" fw={600}>
        {limits}
      </Text>
      <Text span size="xs" c="dimmed" lineClamp={3}>
        {details}
      </Text>
      <OutcomeBadge outcome={row.outcome} />
      {row.isRemoved && (
        <Text span aria-hidden size="sm" fw={600} c="var(--accent)">
          {action}
        </Text>
      )}
    </UnstyledButton>
  );
}
