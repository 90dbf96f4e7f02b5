import { useGrant } from '../../data/use-grant';
import { Page } from '../../ui/page';
import { QueryState } from '../../ui/query-state';
import { AddressSection } from './address-section';
import { EmbedSection } from './embed-section';
import { PrintSection } from './print-section';
import { useShortAddress } from './use-short-address';

export function InvitePage() {
  const { parish } = useGrant();
  const query = useShortAddress(parish.id);

  return (
    <Page
      title="Pew card and website"
      description="People can join your list from the pew, on any phone and without the app."
    >
      <QueryState query={query}>
        {(address) => (
          <>
            <AddressSection address={address} />
            <PrintSection parishName={parish.name} address={address} />
            <EmbedSection origin={new URL(address.url).origin} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
