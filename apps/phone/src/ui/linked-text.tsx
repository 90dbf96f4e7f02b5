import type { ComponentProps } from 'react';
import { Text as NativeText } from 'react-native';
import { useServices } from '../data/use-services';
import { useErrorToast } from '../i18n/use-error-message';
import { findLinks } from './find-links';
import { Text } from './text';
import { useTheme } from './theme';

interface Props extends ComponentProps<typeof Text> {
  children: string;
}

/** Text whose web addresses, emails and phone numbers open with a tap. */
export function LinkedText({ children, ...props }: Props) {
  const { device } = useServices();
  const theme = useTheme();
  const showError = useErrorToast();

  return (
    <Text selectable {...props}>
      {findLinks(children).map(({ text, url }, index) =>
        url === undefined ? (
          text
        ) : (
          <NativeText
            key={index}
            role="link"
            onPress={() => void device.links.open(url).catch(showError)}
            style={{ color: theme.accent, textDecorationLine: 'underline' }}
          >
            {text}
          </NativeText>
        ),
      )}
    </Text>
  );
}
