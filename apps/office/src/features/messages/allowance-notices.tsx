import { Alert } from '@mantine/core';
import { allowanceDays, type Addressing } from '@parish/contract';
import { useAllowanceProblems } from '@parish/editing';
import { useServices } from '../../data/services';
import { formatCount } from '../../ui/numbers';

const headings = {
  too_many_contacts: { color: 'red', title: 'Too many people to email' },
  no_texts: { color: 'red', title: 'This will not go by text' },
  last_texts: { color: 'yellow', title: 'This uses the last of your texts' },
};

export function AllowanceNotices({ parishId, message }: { parishId: string; message: Addressing }) {
  const { api } = useServices();
  const problems = useAllowanceProblems(api, parishId, message);

  return problems.map((problem) => {
    const { kind, parishName, contactsAllowed, publisher } = problem;
    const explanations = {
      too_many_contacts: `${parishName} may email ${formatCount(contactsAllowed)} different people in ${allowanceDays} days. This message would pass that, so it cannot be sent.`,
      no_texts: `${parishName} has used its allowance of texts for ${allowanceDays} days. The message still goes by email and to the app.`,
      last_texts: `Everyone gets this one, but the next message from ${parishName} may not go by text.`,
    };

    return (
      <Alert key={problem.parishId} {...headings[kind]}>
        {explanations[kind]} Ask the publisher {publisher && `(${publisher}) `}to raise the
        allowance.
      </Alert>
    );
  });
}
