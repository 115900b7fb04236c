import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AnyRequest } from '../../api/generated/types.gen';
import { LinkButton } from '../../components/controls/LinkButton';
import { Text } from '../../components/display/Text';
import { CardGroup } from '../../components/layout/CardGroup';
import { spacing } from '../../theme/tokens';
import { RequestRow } from './RequestRow';
import { useRequestText } from './useRequestText';

interface RequestCardProps {
  request: AnyRequest;
  onCancel: () => void;
}

/** One of the user's own requests, with who it waits for or what its approver said. */
export function RequestCard({
  request,
  onCancel,
}: RequestCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getSummary, getWaitingText } = useRequestText();
  const comment =
    request.comment && t('requests.quote', { text: request.comment });
  const note = request.status === 'pending' ? getWaitingText(request) : comment;

  return (
    <CardGroup>
      <RequestRow
        request={request}
        onPress={() =>
          navigation.navigate('RequestDetail', { requestId: request.id })
        }
      />
      {note ? (
        <View style={styles.footer}>
          <Text
            variant="caption"
            color="muted"
            numberOfLines={3}
            style={styles.note}
          >
            {note}
          </Text>
          {request.canCancel && (
            <LinkButton
              label={t('common.cancel')}
              aria-label={t('requests.cancel.label', {
                summary: getSummary(request),
              })}
              onPress={onCancel}
            />
          )}
        </View>
      ) : null}
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.md,
  },
  note: { flex: 1 },
});
