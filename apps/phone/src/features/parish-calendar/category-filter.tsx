import { eventCategories, type EventCategory } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { Chip, Chips } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { CategoryDot } from './category-dot';

interface Props {
  /** With none chosen, every category shows. */
  chosen: EventCategory[];
  onChange: (chosen: EventCategory[]) => void;
}

const markSize = 9;

export function CategoryFilter({ chosen, onChange }: Props) {
  const { t } = useTranslation();

  return (
    <Chips>
      {eventCategories.map((category) => {
        const isChosen = chosen.includes(category);
        const others = chosen.filter((other) => other !== category);

        return (
          <Chip
            key={category}
            role="checkbox"
            label={t(`events.category.${category}`)}
            selected={isChosen}
            leading={
              isChosen ? (
                <Icon name="checkmark-sharp" tone="paper" size={markSize} />
              ) : (
                <CategoryDot category={category} size={markSize} />
              )
            }
            onPress={() => onChange(isChosen ? others : [...others, category])}
          />
        );
      })}
    </Chips>
  );
}
