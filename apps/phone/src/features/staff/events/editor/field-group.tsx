import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Section } from '../../../../ui/section';
import { space } from '../../../../ui/theme';

export function FieldGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Section title={title}>
      <View style={{ gap: space.m }}>{children}</View>
    </Section>
  );
}
