import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { Picture } from '../../../ui/picture';
import { OnlineOnly } from '../online-only';
import { BlockTextField, type BlockFieldsProps } from './block-text-field';
import { usePhotoUpload } from './use-photo-upload';

export function PhotoFields({ parishId, ...fields }: BlockFieldsProps & { parishId: string }) {
  const { t } = useTranslation();
  const { picture } = fields.block;
  const upload = usePhotoUpload(parishId, (uploaded) =>
    fields.onChange({ picture: uploaded, imageUrl: uploaded.url }),
  );

  return (
    <>
      {picture && <Picture picture={picture} description={t('bulletins.photo')} />}
      <OnlineOnly>
        <Button
          variant="outlined"
          icon="images-outline"
          label={t(picture ? 'staffBulletins.changePhoto' : 'staffBulletins.choosePhoto')}
          busy={upload.isPending}
          onPress={() => upload.mutate()}
        />
      </OnlineOnly>
      <BlockTextField {...fields} name="text" label={t('staffBulletins.caption')} />
      <BlockTextField {...fields} name="description" label={t('staffBulletins.description')} />
    </>
  );
}
