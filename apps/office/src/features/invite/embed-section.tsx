import { Anchor, Button, Code, CopyButton, Group, NativeSelect, Text } from '@mantine/core';
import { embeddedTimesPath } from '@parish/contract';
import { useState } from 'react';
import { useGrant } from '../../data/use-grant';
import { Section } from '../../ui/section';

const languages = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Spanish' },
];

export function EmbedSection({ origin }: { origin: string }) {
  const { parish } = useGrant();
  const [language, setLanguage] = useState('en');

  const url = `${origin}${embeddedTimesPath(parish.id)}?language=${language}`;
  const title = language === 'es' ? 'Horarios de Misa' : 'Mass times';
  const snippet = `<iframe src="${url}" title="${title}" style="width: 100%; height: 600px; border: 0"></iframe>`;

  return (
    <Section title="Times on your website">
      <Text maw="42rem">
        Paste this into an HTML or Embed block on your website. It shows the week’s times, and the
        special days and cancellations to come, and follows what you enter here.
      </Text>
      <Code bg="var(--raised)" p="sm" fz="sm" style={{ overflowWrap: 'anywhere' }}>
        {snippet}
      </Code>
      <Group align="flex-end">
        <NativeSelect
          label="Language"
          data={languages}
          value={language}
          onChange={(event) => setLanguage(event.target.value)}
        />
        <CopyButton value={snippet}>
          {({ copied, copy }) => (
            <Button variant="default" onClick={copy}>
              {copied ? 'Copied' : 'Copy the code'}
            </Button>
          )}
        </CopyButton>
        <Anchor href={url} target="_blank" py="xs">
          See how it looks
        </Anchor>
      </Group>
    </Section>
  );
}
