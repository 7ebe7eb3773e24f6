import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

type NoticeTone = 'info' | 'success' | 'danger';

interface NoticeProps {
  title: string;
  message?: string;
  tone?: NoticeTone;
  glyph?: Glyph;
  /** Actions, shown below the text. */
  children?: ReactNode;
}

/** An inline status. The screen reader announces the `success` and `danger` tones. */
export function Notice({
  title,
  message,
  tone = 'info',
  glyph,
  children,
}: NoticeProps): ReactElement {
  useAnnouncement(tone === 'info' ? null : title);
  return (
    <Card>
      <View style={styles.row}>
        <Icon
          glyph={glyph ?? (tone === 'danger' ? CircleAlert : Info)}
          color={tone === 'info' ? 'textSecondary' : tone}
        />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          {message ? (
            <Text variant="caption" color="textSecondary">
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

export function OfflineNotice({ message }: { message?: string }): ReactElement {
  const { t } = useLingui();
  return <Notice glyph={WifiOff} title={t`Needs a connection`} message={message} />;
}

export function SaveErrorNotice(): ReactElement {
  const { t } = useLingui();
  return (
    <Notice
      tone="danger"
      title={t`Couldn't save`}
      message={t`Your phone may be out of space. Free some and try again.`}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
