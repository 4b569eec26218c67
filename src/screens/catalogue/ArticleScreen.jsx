import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ArticleBarcodesCard } from './ArticleBarcodesCard';
import { ArticleFactsCard } from './ArticleFactsCard';
import { ArticlePriceCard } from './ArticlePriceCard';
import { CheaperArticlesCard } from './CheaperArticlesCard';
import { Button, IconButton } from '../../components/Button';
import { Header } from '../../components/Header';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Screen, ScrollBody } from '../../components/Screen';
import { calculateLineNet } from '../../domain/money';
import { useAction } from '../../hooks/useAction';
import { useDocument, useHasRole } from '../../hooks/useDocuments';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useFormat } from '../../i18n/format';
import { selectCartQuantity, setCartQuantity } from '../../store/cart';
import { selectOrderablePrice } from '../../store/catalogue';
import { selectCatalogueProgress, selectCurrency } from '../../store/selectors';
import { joinDetails } from '../../utils/text';
import { CartButton } from '../cart/CartButton';
import { MissingDocumentScreen } from '../MissingDocumentScreen';
import { AddToListSheet } from '../orders/AddToListSheet';
import { ArticleStockCard } from '../stock/ArticleStockCard';

function AddToCartBar({ article, unitPrice, onAdded }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const runAction = useAction();
  const currency = useSelector(selectCurrency);
  const cartQuantity = useSelector((state) => selectCartQuantity(state, article.id));
  const [quantity, setQuantity] = useState(cartQuantity === '0' ? '1' : cartQuantity);
  const amount = formatMoney(calculateLineNet({ quantity, unitPrice }, currency));

  async function saveQuantity() {
    const options = {
      message: t('article.inCart', { name: article.name }),
      undo: setCartQuantity(article, cartQuantity),
    };
    if (await runAction(setCartQuantity(article, quantity), options)) onAdded();
  }

  return (
    <Row>
      <QuantityStepper large name={article.name} value={quantity} allowsZero={false} onChange={setQuantity} />
      <Button
        grow
        label={cartQuantity === '0' ? t('article.add', { amount }) : t('article.update', { amount })}
        onPress={saveQuantity}
      />
    </Row>
  );
}

export function ArticleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const isRequester = useHasRole('requester');
  const isAdmin = useHasRole('admin');
  const article = useDocument('articles', route.params.articleId);
  const supplier = useDocument('suppliers', article?.supplierId);
  const orderablePrice = useSelector((state) => selectOrderablePrice(state, article));
  const [isListSheetOpen, setIsListSheetOpen] = useState(false);
  const isCatalogueLoading = useSelector(selectCatalogueProgress) !== null;
  if (!article) return <MissingDocumentScreen title={t('nouns.article')} isLoading={isCatalogueLoading} />;

  const canOrder = isRequester && orderablePrice !== null;
  const actions = (
    <>
      {canOrder ? (
        <IconButton
          icon="playlist-plus"
          label={t('orderLists.addTo')}
          onPress={() => setIsListSheetOpen(true)}
        />
      ) : null}
      {isAdmin ? (
        <IconButton
          icon="pencil-outline"
          label={t('actions.edit')}
          onPress={() => navigation.navigate('ArticleForm', { articleId: article.id })}
        />
      ) : null}
      <CartButton />
    </>
  );
  return (
    <Screen
      header={
        <Header
          title={article.name}
          subtitle={joinDetails(supplier?.name, article.sku && t('article.sku', { sku: article.sku }))}
          actions={actions}
        />
      }
      footer={
        canOrder ? (
          <AddToCartBar
            key={article.id}
            article={article}
            unitPrice={orderablePrice}
            onAdded={navigation.goBack}
          />
        ) : null
      }
    >
      <ScrollBody refresh={refresh}>
        {orderablePrice === null ? (
          <Notice tone="warning" icon="cart-off" message={t('article.unavailable')} />
        ) : null}
        <ArticlePriceCard article={article} />
        <CheaperArticlesCard
          article={article}
          onOpen={(articleId) => navigation.push('Article', { articleId })}
        />
        <ArticleStockCard article={article} />
        <ArticleFactsCard article={article} />
        <ArticleBarcodesCard article={article} />
      </ScrollBody>
      {isListSheetOpen ? (
        <AddToListSheet article={article} onClose={() => setIsListSheetOpen(false)} />
      ) : null}
    </Screen>
  );
}
