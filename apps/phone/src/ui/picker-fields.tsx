import type { DateStyle } from '@parish/presentation';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useServices } from '../data/use-services';
import type { PickerProps } from '../device/device';
import { useFormat } from '../i18n/use-format';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radius, space, useTheme } from './theme';
import { Touchable } from './touchable';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function DateField({ dateStyle = 'full', ...props }: Props & { dateStyle?: DateStyle }) {
  const { DatePicker } = useServices().device;
  const shown = useFormat().date(props.value, dateStyle);

  return <PickerField {...props} Picker={DatePicker} icon="calendar-outline" shown={shown} />;
}

export function TimeField(props: Props) {
  const { TimePicker } = useServices().device;
  const shown = useFormat().time(`2000-01-01T${props.value}`);

  return <PickerField {...props} Picker={TimePicker} icon="time-outline" shown={shown} />;
}

interface PickerFieldProps extends Props {
  Picker: ComponentType<PickerProps>;
  icon: IconName;
  shown: string;
}

function PickerField({ label, value, onChange, Picker, icon, shown }: PickerFieldProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { locale } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  function open() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function pick(picked: string) {
    setIsOpen(false);
    onChange(picked);
  }

  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${shown}`}
        onPress={open}
        style={[styles.box, { backgroundColor: theme.raised, borderColor: theme.outline }]}
      >
        <Icon name={icon} size={18} />
        <Text>{shown}</Text>
      </Touchable>
      {isOpen && (
        <Picker
          value={value}
          locale={locale}
          labels={{ title: label, confirm: t('common.done'), cancel: t('common.cancel') }}
          onPick={pick}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    borderWidth: 1,
    borderRadius: radius,
    padding: space.m,
  },
});
