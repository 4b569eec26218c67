import { useController } from 'react-hook-form';

import { SwitchRow } from './SwitchRow';

/** A `SwitchRow` for the boolean field `name` of a react-hook-form `control`. */
export function SwitchField({ control, name, ...rowProps }) {
  const { field } = useController({ control, name });
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}
