import { Button, Text } from '@mantine/core';
import { useUser } from '../data/use-user';
import { Page } from './page';
import { StandalonePage } from './standalone-page';

const home = { to: '/', label: 'Your desk' };

export function NotFoundPage() {
  return <Page title="No such page" description="There is nothing at this address." back={home} />;
}

export function NotPermittedPage({ who }: { who: string }) {
  return <Page title="Not permitted" description={`This page is for ${who}.`} back={home} />;
}

export function NoDeskPage() {
  const { email } = useUser();

  return (
    <Page
      title="You are not on a parish’s staff yet"
      description={`Ask your parish’s admin to appoint ${email ?? 'you'}, then reload this page.`}
    />
  );
}

export function CrashPage() {
  return (
    <StandalonePage title="Something went wrong">
      <Text>This page could not be shown. Everything that you saved is safe.</Text>
      <Button onClick={() => location.reload()}>Reload</Button>
    </StandalonePage>
  );
}
