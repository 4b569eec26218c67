import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../i18n/format';
import { radii, spacing, useTheme } from '../../theme';
import { joinDetails } from '../../utils/text';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Layout';
import { Text } from '../Text';

/** The questions and answers about an order. Without `onReply`, it is read-only. */
export function CommentThread({ comments, ownUserId, onReply }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useFormat();

  return (
    <Card title={t('orders.thread')}>
      {comments.map((comment) => {
        const isOwn = comment.byUserId === ownUserId;
        return (
          <Column
            key={comment.id}
            style={[
              styles.bubble,
              isOwn && styles.own,
              { backgroundColor: colors[isOwn ? 'primarySoft' : 'secondarySoft'] },
            ]}
          >
            <Text variant="micro" color="secondary">
              {joinDetails(comment.byName, formatDateTime(comment.at))}
            </Text>
            <Text>{comment.text}</Text>
          </Column>
        );
      })}
      {onReply ? (
        <Button variant="outline" compact icon="reply-outline" label={t('orders.reply')} onPress={onReply} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '88%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  own: { alignSelf: 'flex-end' },
});
