import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { InputSheet } from '../../components/forms/FormSheet';
import { reasonSchema } from '../../domain/inputs';
import { useAction } from '../../hooks/useAction';
import { requestRecount } from '../../store/counts';

export function RecountButton({ count, compact = false, onRequested }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [isAsking, setIsAsking] = useState(false);

  async function request(reason) {
    const result = await runAction(requestRecount(count, reason), { message: t('inventory.recount.done') });
    if (result) onRequested?.();
    return result;
  }

  return (
    <>
      <Button
        grow
        compact={compact}
        variant="outline"
        label={t('inventory.recount.action')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking ? (
        <InputSheet
          title={t('inventory.recount.title')}
          subtitle={count.locationName}
          label={t('forms.reason')}
          schema={reasonSchema}
          inputProps={{ multiline: true, hint: t('inventory.recount.hint') }}
          submitLabel={t('inventory.recount.submit')}
          onSubmit={request}
          onClose={() => setIsAsking(false)}
        />
      ) : null}
    </>
  );
}
