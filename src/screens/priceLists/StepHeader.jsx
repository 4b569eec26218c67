import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { Column, Row } from '../../components/Layout';
import { Meter } from '../../components/Meter';

const STEP_NUMBERS = [1, 2, 3];

/** The header of one of the import's steps: file, columns, review. */
export function StepHeader({ stepNumber, ...headerProps }) {
  const { t } = useTranslation();
  return (
    <Header {...headerProps}>
      <Row
        gap="xs"
        accessible
        role="img"
        aria-label={t('priceLists.step', { number: stepNumber, total: STEP_NUMBERS.length })}
      >
        {STEP_NUMBERS.map((number) => (
          <Column key={number} grow>
            <Meter segments={[{ share: number <= stepNumber ? 1 : 0, color: 'primary' }]} />
          </Column>
        ))}
      </Row>
    </Header>
  );
}
