import type { EmailPreview } from '@parish/contract';
import { light, parishPalette } from '@parish/presentation/palettes';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../../ui/picture';
import { Text } from '../../../ui/text';
import { space, useTheme } from '../../../ui/theme';

interface Props {
  email: EmailPreview;
  parishName: string;
  groupName: string | undefined;
  body: string;
}

/** The server's email, drawn without a web view. */
export function EmailSample({ email, parishName, groupName, body }: Props) {
  const theme = useTheme();
  const { cloth, inkOnDark } = parishPalette[email.colour];
  const accent = { color: theme.isDark ? inkOnDark : cloth };

  return (
    <>
      <View style={[styles.masthead, { backgroundColor: cloth }]}>
        <Text variant="title" style={styles.name}>
          {parishName}
        </Text>
      </View>
      <View style={styles.content}>
        <View>
          {groupName !== undefined && (
            <Text variant="rubric" style={accent}>
              {groupName}
            </Text>
          )}
          <Text variant="headline">{email.subject}</Text>
        </View>
        <Text variant="reading">{body}</Text>
        {email.flyer.map((page, index) => (
          <Picture key={index} picture={page} description={page.description} />
        ))}
        {email.replyNote !== null && (
          <Text variant="caption" tone="faded">
            {email.replyNote}
          </Text>
        )}
        {email.linkLabels.map((label) => (
          <View key={label} style={[styles.row, { borderColor: theme.hairline }]}>
            <Text variant="label" style={accent}>
              {label}
            </Text>
          </View>
        ))}
        <View style={[styles.row, { borderColor: theme.hairline }]}>
          <Text variant="caption" tone="faded">
            {email.footerLines.join('\n')}
          </Text>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  masthead: {
    padding: space.m,
    paddingTop: space.l,
    borderBottomWidth: 3,
    borderColor: light.liturgical.gold.edge,
  },
  name: { color: light.raised },
  content: { gap: space.m, padding: space.m, paddingTop: space.l },
  row: { borderTopWidth: 1, paddingTop: space.m },
});
