import type { Parish } from '@parish/contract';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { QueryFallback } from '../../ui/query-fallback';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useUser } from '../account/use-user';
import { useParish } from '../parishes/use-parish';
import { ClaimForm } from './claim-form';
import { DeclinedClaim, HowWeCheck, StaffWelcome, WaitingClaim } from './claim-states';
import { ParishHeading } from './parish-heading';
import { useOwnClaim, worksAt } from './use-own-claim';

export function ClaimScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();
  const parishQuery = useParish(id);
  const { claim, query: claimsQuery } = useOwnClaim(id);
  const [isEditing, setIsEditing] = useState(false);
  const edit = () => setIsEditing(true);

  function body(parish: Parish) {
    if (worksAt(user, parish.id)) return <StaffWelcome />;
    if (user && claimsQuery.isPending) return <QueryFallback query={claimsQuery} />;
    if (parish.hasStaff && !claim)
      return <Notice icon="people-outline">{t('claims.hasStaff')}</Notice>;

    if (claim && !isEditing) {
      return claim.status === 'declined' ? (
        <DeclinedClaim onAskAgain={edit} />
      ) : (
        <WaitingClaim parish={parish} claim={claim} onCorrect={edit} />
      );
    }

    return (
      <>
        <Text>{t('claims.offer')}</Text>
        <HowWeCheck parish={parish} />
        {user ? (
          <ClaimForm
            parishId={parish.id}
            user={user}
            earlier={claim}
            onSent={() => setIsEditing(false)}
          />
        ) : (
          <SignInButton parishId={parish.id} />
        )}
      </>
    );
  }

  return (
    <Screen title={t('claims.title')} onRefresh={user && claimsQuery.refetch}>
      {parishQuery.data ? (
        <>
          <ParishHeading parish={parishQuery.data} />
          {body(parishQuery.data)}
        </>
      ) : (
        <QueryFallback query={parishQuery} />
      )}
    </Screen>
  );
}

function SignInButton({ parishId }: { parishId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { guestIntent } = useServices();

  function signIn() {
    guestIntent.setState({
      returnTo: { pathname: '/parishes/[id]/claim', params: { id: parishId } },
    });
    router.push('/sign-in');
  }

  return <Button label={t('claims.signIn')} onPress={signIn} />;
}
