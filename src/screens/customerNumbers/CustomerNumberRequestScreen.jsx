import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AskButton, canAskForNumber, OfflineAskNotice } from './AskButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CustomerNumberTag } from '../../components/CustomerNumberTag';
import { InputSheet } from '../../components/forms/FormSheet';
import { Header } from '../../components/Header';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen, ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Timeline } from '../../components/Timeline';
import { nameSchema, reasonSchema } from '../../domain/inputs';
import { useAction } from '../../hooks/useAction';
import { useDocument, useHasRole } from '../../hooks/useDocuments';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useFormat } from '../../i18n/format';
import { selectHasReplica, selectOrganisation } from '../../store/selectors';
import { answerCustomerNumberRequest } from '../../store/suppliers';
import { joinDetails } from '../../utils/text';
import { MissingDocumentScreen } from '../MissingDocumentScreen';
import { RefusedChangesNotice } from '../settings/RefusedChangesNotice';

function AnswerButtons({ request, isSupplierUser }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [openSheet, setOpenSheet] = useState(null);
  const grantLabel = isSupplierUser ? t('customerNumbers.grant') : t('customerNumbers.enterNumber');
  const refuseLabel = isSupplierUser ? t('customerNumbers.refuse') : t('customerNumbers.enterRefusal');
  const sheetProps = {
    subtitle: t('inbox.requesterIsTold', { name: request.requesterName }),
    onClose: () => setOpenSheet(null),
  };
  const saveAnswer = (answer) =>
    runAction(answerCustomerNumberRequest(request.id, answer), { message: t('customerNumbers.answered') });

  return (
    <Row gap="sm" wrap>
      <Button grow variant="outline" label={refuseLabel} onPress={() => setOpenSheet('refuse')} />
      <Button grow label={grantLabel} onPress={() => setOpenSheet('grant')} />
      {openSheet === 'grant' ? (
        <InputSheet
          {...sheetProps}
          title={grantLabel}
          label={t('nouns.customerNumber')}
          schema={nameSchema}
          inputProps={{
            autoCapitalize: 'characters',
            autoCorrect: false,
            hint: t('customerNumbers.numberHint'),
          }}
          onSubmit={(customerNumber) => saveAnswer({ customerNumber })}
        />
      ) : null}
      {openSheet === 'refuse' ? (
        <InputSheet
          {...sheetProps}
          title={refuseLabel}
          label={t('forms.reason')}
          schema={reasonSchema}
          inputProps={{ multiline: true }}
          submitLabel={refuseLabel}
          submitVariant="danger"
          onSubmit={(reason) => saveAnswer({ reason })}
        />
      ) : null}
    </Row>
  );
}

function RequestHistory({ request }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const buildEntry = (status, at, name, text) => ({
    id: status,
    title: t(`customerNumbers.status.${status}`),
    subtitle: joinDetails(formatDateTime(at), name),
    comment: text && t('text.quoted', { text }),
  });
  const answer = request.closedAt && {
    ...buildEntry(request.status, request.closedAt, request.answeredByName, request.reason),
    ...(request.status === 'granted'
      ? { icon: 'check', tone: 'success' }
      : { icon: 'close', tone: 'danger' }),
  };
  const question = {
    ...buildEntry('requested', request.createdAt, request.requesterName, request.message),
    icon: 'send',
    tone: 'primary',
  };
  return (
    <Card title={t('orders.history')}>
      <Timeline entries={[answer, question].filter(Boolean)} />
    </Card>
  );
}

function ChannelNotice({ request }) {
  const { t } = useTranslation();
  return request.emailStatus === 'failed' ? (
    <Notice tone="danger" icon="email-alert-outline" message={t('customerNumbers.emailFailed')} />
  ) : (
    <Notice
      icon={request.channel === 'email' ? 'email-outline' : 'inbox-outline'}
      message={t(`customerNumbers.channels.${request.channel}`)}
    />
  );
}

export function CustomerNumberRequestScreen({ route }) {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const hasReplica = useSelector(selectHasReplica);
  const organisation = useSelector(selectOrganisation);
  const request = useDocument('customerNumberRequests', route.params.requestId);
  const supplier = useDocument('suppliers', request?.supplierId);
  const isSupplierUser = useHasRole('supplier');
  const canAnswer = useHasRole('supplier', 'admin');
  const title = t('customerNumbers.requestTitle');
  if (!request) return <MissingDocumentScreen title={title} isLoading={!hasReplica} />;

  const isOpen = request.status === 'requested';
  const partnerName = isSupplierUser ? organisation.name : request.supplierName;

  function renderFooter() {
    if (isOpen) return canAnswer ? <AnswerButtons request={request} isSupplierUser={isSupplierUser} /> : null;
    if (isSupplierUser || !supplier || !canAskForNumber(supplier)) return null;
    return (
      <>
        <OfflineAskNotice />
        <AskButton label={t('customerNumbers.askAgain')} supplier={supplier} />
      </>
    );
  }

  return (
    <Screen header={<Header title={title} />} footer={renderFooter()}>
      <ScrollBody refresh={refresh}>
        <Card fill="brand">
          <Row spread wrap gap="sm">
            <Text variant="heading" color="onBrand">
              {partnerName}
            </Text>
            <CustomerNumberTag status={request.status} isPending={request.isPending} />
          </Row>
          {request.customerNumber ? (
            <Text variant="display" color="onBrand" numeric selectable>
              {request.customerNumber}
            </Text>
          ) : null}
        </Card>
        <RefusedChangesNotice />
        {isOpen && !isSupplierUser ? <ChannelNotice request={request} /> : null}
        <RequestHistory request={request} />
      </ScrollBody>
    </Screen>
  );
}
