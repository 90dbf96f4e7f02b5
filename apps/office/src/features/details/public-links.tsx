import { Text } from '@mantine/core';
import { parishFeedPath, parishPagePath } from '@parish/contract';
import { PublicLink } from '../../ui/public-link';
import { Section } from '../../ui/section';

export function PublicLinks({ parishId }: { parishId: string }) {
  return (
    <Section title="Links to share">
      <Text>Both follow the times that you enter under Events, and neither needs the app.</Text>
      <PublicLink label="Public page" path={parishPagePath(parishId)} />
      <PublicLink label="Calendar feed" path={parishFeedPath(parishId)} />
    </Section>
  );
}
