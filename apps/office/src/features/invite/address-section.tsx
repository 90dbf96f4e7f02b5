import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { ShortAddressChange, type ShortAddress } from '@parish/contract/office';
import { useGrant } from '../../data/use-grant';
import { TextField } from '../../ui/fields';
import { FormDialog } from '../../ui/form-dialog';
import { PublicLink } from '../../ui/public-link';
import { Section } from '../../ui/section';
import { useSchemaForm } from '../../ui/use-schema-form';
import { useShortAddressChange } from './use-short-address';

export function AddressSection({ address }: { address: ShortAddress }) {
  const { shortName, textNumber } = address;
  const [isChanging, dialog] = useDisclosure();

  const changeButton = useGrant().role === 'admin' && (
    <Button variant="default" onClick={dialog.open}>
      Change the address
    </Button>
  );

  return (
    <Section title="Short address" actions={changeButton}>
      <PublicLink label="Join page" path={`/${shortName}`} />
      {textNumber && (
        <Text>
          People can also text <strong>{shortName.toUpperCase()}</strong> to {textNumber}.
        </Text>
      )}
      {isChanging && <AddressDialog shortName={shortName} onClose={dialog.close} />}
    </Section>
  );
}

function AddressDialog({ shortName, onClose }: { shortName: string; onClose: () => void }) {
  const change = useShortAddressChange(useGrant().parish.id);
  const { control, formState, handleSubmit } = useSchemaForm(ShortAddressChange, { shortName });

  return (
    <FormDialog
      title="Change the short address"
      hasWork={formState.isDirty}
      isSaving={change.isPending}
      error={change.error}
      onSubmit={handleSubmit((typed) => change.mutate(typed.shortName, { onSuccess: onClose }))}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="shortName"
        label="Short name"
        description="Letters and digits that are easy to say from the pulpit."
        autoCapitalize="none"
        spellCheck={false}
        data-autofocus
      />
      <Text>The present address keeps working, so cards that you have printed stay good.</Text>
    </FormDialog>
  );
}
