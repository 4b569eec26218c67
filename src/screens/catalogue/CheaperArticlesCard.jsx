import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ArticleRow } from './ArticleRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Tag } from '../../components/Tag';
import { Eyebrow, Text } from '../../components/Text';
import { useDocument } from '../../hooks/useDocuments';
import { useFormat } from '../../i18n/format';
import { selectCheaperArticles } from '../../store/catalogue';
import { bindQuantities, joinDetails } from '../../utils/text';

/** Lists `alternatives` from `selectCheaperArticles`. */
export function CheaperArticlesSheet({ alternatives, onSelect, onClose }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  return (
    <Sheet title={t('betterPrice.all')} subtitle={t('betterPrice.explanation')} onClose={onClose}>
      <Column>
        {alternatives.map((alternative) => (
          <ArticleRow
            key={alternative.article.id}
            article={alternative.article}
            tag={
              <Tag
                tone="success"
                label={t('betterPrice.less', { percent: formatPercent(-alternative.changeRatio) })}
              />
            }
            onPress={() => {
              onClose();
              onSelect(alternative);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}

function SuggestionCard({ alternative: { article, unitPrice, changeRatio }, onOpen }) {
  const { t } = useTranslation();
  const { formatBasePrice, formatPercent } = useFormat();
  const supplier = useDocument('suppliers', article.supplierId);
  return (
    <Card fill="successSoft">
      <Row>
        <Column grow>
          <Eyebrow color="success">{t('betterPrice.title')}</Eyebrow>
          <Text variant="label">{article.name}</Text>
          <Text variant="caption" color="secondary">
            {joinDetails(
              supplier?.name,
              bindQuantities(article.packLabel),
              formatBasePrice(unitPrice, article),
              t('betterPrice.less', { percent: formatPercent(-changeRatio) }),
            )}
          </Text>
        </Column>
        <Button variant="outline" compact label={t('actions.view')} onPress={() => onOpen(article.id)} />
      </Row>
    </Card>
  );
}

/** Suggests the best similar article. The rest of the category is shown only on request. */
export function CheaperArticlesCard({ article, onOpen }) {
  const { t } = useTranslation();
  const alternatives = useSelector((state) => selectCheaperArticles(state, article));
  const [isOpen, setIsOpen] = useState(false);
  const suggestion = alternatives.find((alternative) => alternative.isSimilar);

  return (
    <>
      {suggestion ? <SuggestionCard alternative={suggestion} onOpen={onOpen} /> : null}
      {alternatives.length > (suggestion ? 1 : 0) ? (
        <Button
          variant="soft"
          compact
          icon="swap-horizontal"
          label={t('betterPrice.all')}
          onPress={() => setIsOpen(true)}
        />
      ) : null}
      {isOpen ? (
        <CheaperArticlesSheet
          alternatives={alternatives}
          onSelect={(alternative) => onOpen(alternative.article.id)}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
