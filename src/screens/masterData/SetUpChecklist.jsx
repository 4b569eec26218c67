import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Meter } from '../../components/Meter';
import { ActionSheet } from '../../components/OptionSheet';
import { Eyebrow, Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { selectSetUpProgress } from '../../store/masterData';
import { selectCatalogueProgress } from '../../store/selectors';
import { saveDraft, selectDraft } from '../../store/sync/drafts';

const HIDDEN_DRAFT_KEY = 'setUpChecklistHidden';

/** The articles step has no route: it asks how to add them. */
const STEPS = [
  { name: 'articles', icon: 'package-variant-closed' },
  { name: 'people', icon: 'account-plus-outline', route: 'People' },
  { name: 'branding', icon: 'palette-outline', route: 'Branding', isOptional: true },
  { name: 'order', icon: 'cart-outline', route: 'Catalogue' },
];

function ArticleSourceSheet({ openScreen, onClose }) {
  const { t } = useTranslation();
  const actions = [
    {
      icon: 'file-import-outline',
      label: t('masterData.importPriceList'),
      detail: t('masterData.importHint'),
      onPress: () => openScreen('PriceListImport'),
    },
    {
      icon: 'pencil-outline',
      label: t('masterData.entities.article.new'),
      detail: t('setUp.newArticleHint'),
      onPress: () => openScreen('ArticleForm'),
    },
  ];
  return <ActionSheet title={t('setUp.steps.articles.title')} actions={actions} onClose={onClose} />;
}

/** For an admin, until the organisation has articles, a second member and an order. */
export function SetUpChecklist() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const runAction = useAction();
  const progress = useSelector(selectSetUpProgress);
  const isHidden = useSelector(
    (state) => selectDraft(state, HIDDEN_DRAFT_KEY) || selectCatalogueProgress(state) !== null,
  );
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  if (isHidden || STEPS.every(({ name, isOptional }) => isOptional || progress[name])) return null;

  const doneCount = STEPS.filter(({ name }) => progress[name]).length;
  const nextStep = STEPS.find(({ name }) => !progress[name]);
  const hideChecklist = () =>
    runAction(saveDraft(HIDDEN_DRAFT_KEY, true), {
      message: t('setUp.hidden'),
      undo: saveDraft(HIDDEN_DRAFT_KEY, undefined),
    });

  function renderStep(step) {
    const isDone = progress[step.name];
    const openTone = step === nextStep ? 'accent' : 'primary';
    return (
      <ListRow
        key={step.name}
        leading={
          <IconTile
            icon={isDone ? 'check' : step.icon}
            tone={isDone ? 'success' : openTone}
            size={38}
            round
          />
        }
        title={t(`setUp.steps.${step.name}.title`)}
        titleColor={isDone ? 'secondary' : 'text'}
        subtitle={isDone ? t('setUp.done') : t(`setUp.steps.${step.name}.hint`)}
        hasChevron
        onPress={() => (step.route ? openScreen(step.route) : setIsChoosingSource(true))}
      />
    );
  }

  return (
    <Card>
      <Row align="flex-start">
        <Column grow>
          <Eyebrow role={undefined}>{t('setUp.progress', { doneCount, stepCount: STEPS.length })}</Eyebrow>
          <Text variant="heading" role="heading">
            {t('setUp.title')}
          </Text>
        </Column>
        <IconButton icon="close" variant="plain" label={t('setUp.hide')} onPress={hideChecklist} />
      </Row>
      <Meter segments={[{ share: doneCount / STEPS.length, color: 'success' }]} />
      <Column>{STEPS.map(renderStep)}</Column>
      {isChoosingSource ? (
        <ArticleSourceSheet openScreen={openScreen} onClose={() => setIsChoosingSource(false)} />
      ) : null}
    </Card>
  );
}
