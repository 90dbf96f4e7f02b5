import { Box, Button, Stack } from '@mantine/core';
import { addressOf, dotted } from '@parish/presentation';
import { Link, useNavigate } from 'react-router';
import { useGrant } from '../../data/use-grant';
import { ErrorText } from '../../ui/error-text';
import { Page } from '../../ui/page';
import { PublicLink } from '../../ui/public-link';
import { QueryState } from '../../ui/query-state';
import { EmailPrompt } from '../details/email-prompt';
import { useParishDetails } from '../details/use-parish-details';
import { useShortAddress } from '../invite/use-short-address';
import { useReports } from '../time-reports/use-reports';
import { Step } from './step';
import { useChecklist, useChecklistAnswer } from './use-checklist';

export function ChecklistPage() {
  const { parish } = useGrant();
  const navigate = useNavigate();
  const query = useChecklist(parish.id);
  const putAway = useChecklistAnswer(parish.id, 'putAway');

  const leave = () => putAway.mutate(undefined, { onSuccess: () => void navigate('..') });

  return (
    <Page
      title="Getting started"
      description={`Five steps, in any order, and ${parish.name} is ready for its parishioners.`}
      actions={
        <Button variant="default" loading={putAway.isPending} onClick={leave}>
          Put this list away
        </Button>
      }
    >
      <ErrorText error={putAway.error} />
      <QueryState query={query}>
        {({ done }) => (
          <Stack component="ul" gap="xl" m={0} p={0}>
            <TimesStep isDone={done.times} />
            <DetailsStep isDone={done.details} />
            <Step
              isDone={done.bulletin}
              title="Publish your first bulletin"
              detail="Bring in this week’s PDF or Word file, or write a short one here."
            >
              <PageButton path="bulletins">Open bulletins</PageButton>
            </Step>
            <Step
              isDone={done.colleague}
              title="Invite a colleague"
              detail="Then someone else can cancel a Mass when you are away."
            >
              <PageButton path="staff">Invite someone</PageButton>
            </Step>
            <LinkStep isDone={done.link} />
          </Stack>
        )}
      </QueryState>
    </Page>
  );
}

function TimesStep({ isDone }: { isDone: boolean }) {
  const reportCount = useReports().data?.reports.length ?? 0;

  return (
    <Step
      isDone={isDone}
      title="Check your times"
      detail="Confirm the Masses and confessions that people see now, or paste your own schedule."
    >
      <Button component={Link} to="../times" variant={isDone ? 'default' : 'filled'}>
        Check or paste the times
      </Button>
      {reportCount > 0 && <PageButton path="checks">Read what people reported</PageButton>}
    </Step>
  );
}

function DetailsStep({ isDone }: { isDone: boolean }) {
  const { id } = useGrant().parish;
  const parish = useParishDetails(id).data;
  const check = useChecklistAnswer(id, 'detailsChecked');

  const detail = parish
    ? dotted(
        addressOf(parish),
        parish.phone ?? 'No phone',
        parish.email,
        parish.website,
        parish.timezone,
      )
    : 'Its address, phone and time zone.';

  return (
    <Step isDone={isDone} title="Check the parish’s details" detail={detail}>
      {parish && !isDone && (
        <Button variant="default" loading={check.isPending} onClick={() => check.mutate()}>
          These are right
        </Button>
      )}
      <PageButton path="details">Correct them</PageButton>
      <ErrorText error={check.error} />
      {parish?.email === null && (
        <Box w="100%">
          <EmailPrompt parishId={id} />
        </Box>
      )}
    </Step>
  );
}

function LinkStep({ isDone }: { isDone: boolean }) {
  const { id } = useGrant().parish;
  const address = useShortAddress(id);
  const share = useChecklistAnswer(id, 'linkShared');

  return (
    <Step
      isDone={isDone}
      title="Share the parish’s address"
      detail="People join your list there, without the app. Put it in the pews and the bulletin."
    >
      {address.data && (
        <PublicLink
          label="Join page"
          path={`/${address.data.shortName}`}
          onCopy={() => share.mutate()}
        />
      )}
      <Button component={Link} to="../invite" variant="default" onClick={() => share.mutate()}>
        Print pew cards
      </Button>
      <ErrorText error={address.error ?? share.error} />
    </Step>
  );
}

function PageButton({ path, children }: { path: string; children: string }) {
  return (
    <Button component={Link} to={`../${path}`} variant="default">
      {children}
    </Button>
  );
}
