import { useTranslation } from 'react-i18next';
import { useServices } from '../data/use-services';

interface Question {
  title: string;
  message?: string;
  /** The label of the button that goes ahead. */
  action: string;
  /** False for a step that removes nothing, whose button should not be red. */
  isDestructive?: boolean;
}

/** Asks in a native alert before something that is hard to undo. */
export function useConfirm() {
  const { t } = useTranslation();
  const { device } = useServices();

  return async ({ title, message, action, isDestructive = true }: Question) => {
    const answer = await device.alert({
      title,
      message,
      buttons: [
        { label: t('common.cancel'), value: false, style: 'cancel' },
        { label: action, value: true, style: isDestructive ? 'destructive' : undefined },
      ],
    });

    return answer === true;
  };
}
