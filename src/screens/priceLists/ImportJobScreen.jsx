import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useImportJob } from './useImportJob';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Column, Divider, Row } from '../../components/Layout';
import { DetailRow } from '../../components/ListRow';
import { Meter } from '../../components/Meter';
import { Notice } from '../../components/Notice';
import { Screen, ScrollBody } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useDocument } from '../../hooks/useDocuments';
import { useFormat } from '../../i18n/format';
import { startImport } from '../../store/priceLists';

const STAGES = ['queued', 'reading', 'comparing', 'saving'];
const COUNT_NAMES = ['new', 'changed', 'unchanged', 'deactivated', 'skipped'];

function StageRow({ stage, offset }) {
  const { t } = useTranslation();
  const pendingIcon = offset === 0 ? 'progress-clock' : 'circle-outline';
  const pendingColor = offset === 0 ? 'accent' : 'secondary';
  return (
    <Row>
      <Icon name={offset < 0 ? 'check-circle' : pendingIcon} color={offset < 0 ? 'success' : pendingColor} />
      <Column grow>
        <Text variant={offset === 0 ? 'strong' : 'body'} color={offset > 0 ? 'secondary' : 'text'}>
          {t(`priceLists.stages.${stage}`)}
        </Text>
      </Column>
    </Row>
  );
}

function RunningJob({ job, pollError }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  return (
    <>
      <EmptyState
        icon="progress-upload"
        tone="accent"
        title={t('priceLists.job.running')}
        message={t('priceLists.job.runningMessage')}
      />
      <Card>
        <View
          accessible
          role="progressbar"
          aria-label={t(`priceLists.stages.${job.status}`)}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(job.progress * 100)}
        >
          <Row>
            <Column grow>
              <Meter segments={[{ share: job.progress, color: 'action' }]} />
            </Column>
            <Text variant="strong" numeric>
              {formatPercent(job.progress)}
            </Text>
          </Row>
        </View>
        {STAGES.map((stage, index) => (
          <StageRow key={stage} stage={stage} offset={index - STAGES.indexOf(job.status)} />
        ))}
      </Card>
      {pollError ? (
        <Notice tone="warning" icon="cloud-off-outline" message={t('priceLists.job.connectionLost')} />
      ) : null}
    </>
  );
}

function CompletedJob({ job }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatNumber } = useFormat();
  const { validFrom } = job.settings;
  return (
    <>
      <EmptyState
        icon="check-bold"
        tone="success"
        title={t('priceLists.job.completed')}
        message={validFrom ? t('priceLists.job.validFrom', { date: formatDate(validFrom, 'medium') }) : null}
      />
      <Card title={t('nouns.details')}>
        {COUNT_NAMES.filter((name) => job.counts[name] > 0).map((name) => (
          <DetailRow
            key={name}
            label={t(`priceLists.groups.${name}`)}
            value={formatNumber(job.counts[name])}
          />
        ))}
        <Divider />
        <DetailRow label={t('priceLists.job.file')} value={job.fileName} />
        <DetailRow label={t('priceLists.job.author')} value={job.authorName} />
        <DetailRow label={t('nouns.date')} value={formatDateTime(job.createdAt)} />
      </Card>
    </>
  );
}

/** An import's progress, and then its result. */
export function ImportJobScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const runAction = useAction();
  const { job, error, setJob } = useImportJob(route.params.job);
  const supplier = useDocument('suppliers', job.supplierId);

  async function retry() {
    const result = await runAction(startImport(job.id, job.settings));
    if (result) setJob(result.value);
  }

  const footers = {
    completed: <Button label={t('actions.done')} onPress={navigation.goBack} />,
    failed: <Button label={t('actions.retry')} onPress={retry} />,
  };

  return (
    <Screen
      header={<Header title={t('priceLists.title')} subtitle={supplier?.name} />}
      footer={footers[job.status]}
    >
      <ScrollBody>
        {STAGES.includes(job.status) ? <RunningJob job={job} pollError={error} /> : null}
        {job.status === 'completed' ? <CompletedJob job={job} /> : null}
        {job.status === 'failed' ? (
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={t('priceLists.job.failed')}
            message={formatError(job.error)}
          />
        ) : null}
      </ScrollBody>
    </Screen>
  );
}
