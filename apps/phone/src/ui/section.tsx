import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { space } from './theme';

export function Rubric({ children }: { children: string }) {
  return (
    <Text role="heading" variant="rubric" tone="accent">
      {children}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={{ gap: space.xs }}>
      <Rubric>{title}</Rubric>
      <View>{children}</View>
    </View>
  );
}
