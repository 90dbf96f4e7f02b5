import { bulletinPagePath, type BulletinSummary } from '@parish/contract';
import { dotted } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import { IconButton } from '../../ui/icon-button';

export function ShareBulletinButton({ bulletin }: { bulletin: BulletinSummary }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const showError = useErrorToast();

  function share() {
    const title = dotted(bulletin.title, bulletin.parishName);
    const link = device.apiUrl + bulletinPagePath(bulletin.id);

    device.share({ title, message: `${title}\n${link}` }).catch(showError);
  }

  return <IconButton icon="share-outline" label={t('bulletins.share')} onPress={share} />;
}
