import { hasContent } from '@parish/contract';
import type { ParishWeek } from '@parish/editing';
import { useTranslation } from 'react-i18next';
import { BlockTextField, type BlockFieldsProps } from './block-text-field';
import { FillScheduleButton } from './fill-schedule-button';
import { PhotoFields } from './photo-fields';
import { ScheduleRowFields } from './schedule-row-fields';

export function BlockFields({ week, ...fields }: BlockFieldsProps & { week: ParishWeek }) {
  const { t } = useTranslation();
  const isBlank = !hasContent(fields.block);
  const title = { ...fields, name: 'title', label: t('staffBulletins.blockTitle') } as const;
  const text = { ...fields, name: 'text', label: t('staffBulletins.text') } as const;

  switch (fields.block.type) {
    case 'heading':
      return <BlockTextField {...text} autoFocus={isBlank} />;
    case 'paragraph':
      return <BlockTextField {...text} autoFocus={isBlank} multiline />;
    case 'announcement':
      return (
        <>
          <BlockTextField {...title} autoFocus={isBlank} />
          <BlockTextField {...text} multiline />
        </>
      );
    case 'image':
      return <PhotoFields {...fields} parishId={week.parishId} />;
    case 'schedule':
      return (
        <>
          <BlockTextField {...title} />
          <FillScheduleButton {...fields} week={week} />
          <ScheduleRowFields {...fields} />
          <BlockTextField {...text} label={t('staffBulletins.note')} multiline />
        </>
      );
  }
}
