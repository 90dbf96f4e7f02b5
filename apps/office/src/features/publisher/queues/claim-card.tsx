import { Badge, Button, Group, Text } from '@mantine/core';
import type { WaitingClaim } from '@parish/contract/office';
import { nameWithCity } from '@parish/presentation';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../../data/services';
import { confirm } from '../../../ui/confirm';
import { ErrorText } from '../../../ui/error-text';
import { toast } from '../../../ui/toast';
import { LocalDate } from '../local-date';
import { ParishCard } from './parish-card';

export function ClaimCard({ claim }: { claim: WaitingClaim }) {
  const { api } = useServices();
  const approve = useDecision(api.approveClaim, `${claim.name} is now an admin`);
  const decline = useDecision(api.declineClaim, 'Claim declined');

  const { name, parish, staffCount, otherClaims } = claim;
  const account = [claim.account.email, claim.account.phone].filter(Boolean).join(' or ');

  async function askToApprove() {
    const agreed = await confirm({
      title: `Did the parish confirm ${name}?`,
      message: `Whoever signs in as ${account} will be able to change the times of ${nameWithCity(parish)} and write to all its members.`,
      confirmLabel: 'Make admin',
    });
    if (agreed) approve.mutate(claim.id);
  }

  async function askToDecline() {
    const agreed = await confirm({
      title: `Decline ${name}?`,
      message: 'We will tell them that their claim could not be confirmed. They may ask again.',
      confirmLabel: 'Decline claim',
    });
    if (agreed) decline.mutate(claim.id);
  }

  return (
    <ParishCard parish={parish}>
      <div>
        <Text fw={600}>
          {name}, {claim.position}
        </Text>
        <Text>Signs in as {account}</Text>
        <Text c="dimmed">Their own number, not the one to call: {claim.phone}</Text>
        <Text c="dimmed">
          Asked on <LocalDate instant={claim.claimedAt} />
        </Text>
      </div>

      {staffCount > 0 && <Badge color="yellow">Already has {staffCount} on its staff</Badge>}
      {otherClaims > 0 && (
        <Badge color="yellow">
          {otherClaims === 1 ? '1 other claim' : `${otherClaims} other claims`} waiting
        </Badge>
      )}

      <Group gap="sm">
        <Button loading={approve.isPending} onClick={() => void askToApprove()}>
          Approve
        </Button>
        <Button variant="default" loading={decline.isPending} onClick={() => void askToDecline()}>
          Decline
        </Button>
      </Group>
      <ErrorText error={approve.error ?? decline.error} />
    </ParishCard>
  );
}

function useDecision(send: (claimId: string) => Promise<unknown>, done: string) {
  const { queryClient } = useServices();

  return useMutation({
    mutationFn: send,
    onSuccess: () => {
      toast(done);
      return queryClient.invalidateQueries({ queryKey: ['publisher'] });
    },
  });
}
