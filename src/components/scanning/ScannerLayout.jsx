import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Scanner, TypeCodeSheet } from './Scanner';
import { Button } from '../Button';
import { Screen } from '../Screen';

/**
 * A whole screen that reads one code, by camera or typed. `typeLabel` and `codeLabel` replace the texts of the
 * button and of its field. `children` are sheets.
 */
export function ScannerLayout({ title, subtitle, typeLabel, codeLabel, isPaused, onScan, children }) {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);

  return (
    <Screen
      topColor="camera"
      footer={
        <Button
          variant="outline"
          icon="keyboard-outline"
          label={typeLabel ?? t('scan.typeCode')}
          onPress={() => setIsTyping(true)}
        />
      }
    >
      <Scanner title={title} subtitle={subtitle} isPaused={isTyping || isPaused} onScan={onScan} />
      {isTyping ? (
        <TypeCodeSheet label={codeLabel} onScan={onScan} onClose={() => setIsTyping(false)} />
      ) : null}
      {children}
    </Screen>
  );
}
