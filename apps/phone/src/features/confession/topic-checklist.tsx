import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon';
import { Ruled } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface Props {
  rubric: string;
  title: string;
  sins: string[];
  ticked: string[];
  onToggle: (sin: string) => void;
}

export function TopicChecklist({ rubric, title, sins, ticked, onToggle }: Props) {
  return (
    <Section title={rubric}>
      <Text variant="title">{title}</Text>
      {sins.map((sin) => {
        const isTicked = ticked.includes(sin);

        return (
          <Ruled key={sin}>
            <Touchable
              role="checkbox"
              aria-label={sin}
              aria-checked={isTicked}
              onPress={() => onToggle(sin)}
              style={styles.row}
            >
              <Icon
                name={isTicked ? 'checkbox' : 'square-outline'}
                tone={isTicked ? 'accent' : 'faded'}
              />
              <Text>{sin}</Text>
            </Touchable>
          </Ruled>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: space.m },
});
