import type { InboxMessage } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import { Button } from '../../ui/button';

export function ReplyButton({ message: { replyTo, title } }: { message: InboxMessage }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const showError = useErrorToast();

  async function showAddresses() {
    const addresses = replyTo.join(', ');
    const wantsCopy = await device.alert({
      title: t('messages.noMailApp'),
      message: t('messages.writeFromElsewhere', { addresses }),
      buttons: [
        { label: t('common.cancel'), value: false, style: 'cancel' },
        { label: t('messages.shareAddress'), value: true },
      ],
    });

    if (wantsCopy) await device.share({ title, message: addresses });
  }

  function reply() {
    const url = mailtoUrl(replyTo, t('messages.replySubject', { title }));

    void device.links.open(url).catch(showAddresses).catch(showError);
  }

  return (
    <Button
      variant="outlined"
      icon="arrow-undo-outline"
      label={t('messages.reply')}
      onPress={reply}
    />
  );
}

// Not URLSearchParams, which writes a space as a plus sign that mail apps would show.
function mailtoUrl(addresses: string[], subject: string): string {
  const to = addresses.map((address) => encodeURIComponent(address).replace('%40', '@'));

  return `mailto:${to.join(',')}?subject=${encodeURIComponent(subject)}`;
}
