import { allowanceDays, type Addressing } from '@parish/contract';
import { useAllowanceProblems } from '@parish/editing';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../data/use-services';
import { Notice } from '../../../ui/notice';

export function AllowanceNotices({ parishId, message }: { parishId: string; message: Addressing }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const problems = useAllowanceProblems(api, parishId, message);

  return problems.map((problem) => {
    const { kind, parishName, contactsAllowed, publisher } = problem;
    const explanation = t(`staffReports.allowance.${kind}`, {
      parish: parishName,
      allowed: contactsAllowed,
      days: allowanceDays,
    });
    const whomToAsk = publisher
      ? t('staffReports.askNamedPublisher', { publisher })
      : t('staffReports.askPublisher');

    return (
      <Notice
        key={problem.parishId}
        icon="alert-circle-outline"
        tone={kind === 'last_texts' ? 'accent' : 'danger'}
      >
        {`${explanation} ${whomToAsk}`}
      </Notice>
    );
  });
}
