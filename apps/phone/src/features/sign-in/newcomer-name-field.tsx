import { limits } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../data/use-services';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';

export function NewcomerNameField() {
  const { t } = useTranslation();
  const { guestIntent } = useServices();
  const name = useStore(guestIntent, (intent) => intent.name);
  const isNeeded = useStore(guestIntent, (intent) => intent.groupToJoin?.byApproval);

  return (
    <View style={{ gap: space.xs }}>
      <TextField
        label={t(isNeeded ? 'profile.name.label' : 'signIn.name.label')}
        value={name}
        onChangeText={(typed) => guestIntent.setState({ name: typed })}
        maxLength={limits.nameLength}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Text variant="caption" tone="faded">
        {t(isNeeded ? 'groups.nameNeeded' : 'signIn.name.why')}
      </Text>
    </View>
  );
}
