import type { ColumnCorrection, ContactColumn } from '@parish/contract/office';
import { Section } from '../../../ui/section';
import { ColumnRow, raisesQuestion } from './column-row';
import classes from './columns.module.css';

interface ColumnListProps {
  title: string;
  columns: ContactColumn[];
  corrections: ColumnCorrection[];
  onChange: (corrections: ColumnCorrection[]) => void;
}

/** Columns that raise a question come first. */
export function ColumnList({ title, columns, corrections, onChange }: ColumnListProps) {
  if (columns.length === 0) return null;

  const ordered = [
    ...columns.filter(raisesQuestion),
    ...columns.filter((column) => !raisesQuestion(column)),
  ];

  function correct(correction: ColumnCorrection) {
    onChange([...corrections.filter(({ index }) => index !== correction.index), correction]);
  }

  return (
    <Section title={title}>
      <ul className={classes.list}>
        {ordered.map((column) => (
          <ColumnRow
            key={column.index}
            column={column}
            correction={corrections.find(({ index }) => index === column.index)}
            onCorrect={correct}
          />
        ))}
      </ul>
    </Section>
  );
}
