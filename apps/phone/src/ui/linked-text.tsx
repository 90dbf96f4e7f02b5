import { findLinks } from '@parish/presentation/find-links';
import type { ComponentProps } from 'react';
import { Text as NativeText } from 'react-native';
import { useServices } from '../data/use-services';
import { useErrorToast } from '../i18n/use-error-message';
import { splitAtStreetAddresses } from './street-addresses';
import { Text } from './text';
import { useTheme } from './theme';

interface Props extends ComponentProps<typeof Text> {
  children: string;
}

/** Text whose web addresses, emails, phone numbers and street addresses open with a tap. */
export function LinkedText({ children, ...props }: Props) {
  const { device } = useServices();
  const theme = useTheme();
  const showError = useErrorToast();

  const open = (text: string, url?: string) =>
    url === undefined ? device.links.openDirections(text) : device.links.open(url);

  return (
    <Text selectable {...props}>
      {spansOf(children).map(({ text, url, isPlace }, index) =>
        url === undefined && !isPlace ? (
          text
        ) : (
          <NativeText
            key={index}
            role="link"
            onPress={() => void open(text, url).catch(showError)}
            style={{ color: theme.accent, textDecorationLine: 'underline' }}
          >
            {text}
          </NativeText>
        ),
      )}
    </Text>
  );
}

interface Span {
  text: string;
  url?: string;
  isPlace?: boolean;
}

function spansOf(text: string) {
  return findLinks(text).flatMap<Span>((span) =>
    span.url ? span : splitAtStreetAddresses(span.text),
  );
}
