import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { ActionSheet } from '../../components/OptionSheet';
import { useAction } from '../../hooks/useAction';
import { useDocument } from '../../hooks/useDocuments';
import {
  discardEntries,
  moveRefusedEntries,
  selectEntryTarget,
  selectLateEntries,
} from '../../store/countEntries';

/** Moves or discards, all at once, the entries that reached the server after the count became read-only. */
export function LateEntriesNotice({ count }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const entries = useSelector((state) => selectLateEntries(state, count), shallowEqual);
  const source = useDocument('inventoryCounts', entries[0]?.payload.countId);
  const hasTarget = useSelector((state) => Boolean(source && selectEntryTarget(state, source)));
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  if (entries.length === 0) return null;

  const title = t('inventory.late.title', {
    count: new Set(entries.map((entry) => entry.payload.articleId)).size,
  });
  const actions = [
    hasTarget && {
      icon: 'clipboard-arrow-right-outline',
      label: t('inventory.late.move'),
      onPress: () => runAction(moveRefusedEntries(entries[0]), { message: t('inventory.late.moved') }),
    },
    {
      icon: 'delete-outline',
      label: t('actions.discard'),
      isDestructive: true,
      onPress: () => setOpenSheet('discard'),
    },
  ];

  return (
    <>
      <Notice
        tone="danger"
        icon="clock-alert-outline"
        message={title}
        actionLabel={t('actions.review')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' ? (
        <ActionSheet
          title={title}
          subtitle={hasTarget ? undefined : t('errors.count_target_missing')}
          actions={actions}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'discard' ? (
        <ConfirmSheet
          title={t('inventory.late.discardTitle')}
          message={t('inventory.late.discardMessage')}
          confirmLabel={t('actions.discard')}
          onConfirm={() => runAction(discardEntries(entries))}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}
