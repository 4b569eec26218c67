import { calculateChangeRatio } from '../../domain/money';
import { ChangeTag } from '../ChangeTag';
import { Column, Row } from '../Layout';
import { Eyebrow, Text } from '../Text';

/** `comparison` is that of a spend report. */
export function SpendHeadline({ title, amount, comparison, comparisonSuffix }) {
  return (
    <Column>
      <Eyebrow>{title}</Eyebrow>
      <Row spread wrap gap="xs">
        <Text variant="title" numeric>
          {amount}
        </Text>
        {comparison ? (
          <ChangeTag
            ratio={calculateChangeRatio(comparison.previousAmount, comparison.amount)}
            suffix={comparisonSuffix}
          />
        ) : null}
      </Row>
    </Column>
  );
}
