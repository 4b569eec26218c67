import { useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { FeedbackProvider } from './components/Feedback';
import { SheetHost } from './components/Sheet';
import { useServices } from './config/services';
import { createI18n, matchLanguage } from './i18n';
import { createFormatters, FormatContext } from './i18n/format';
import { reportLanguage } from './store/language';
import { selectPreferences } from './store/preferencesSlice';
import {
  selectCurrency,
  selectIsWorkspaceOpen,
  selectOrganisation,
  selectTimeZone,
  selectToday,
} from './store/selectors';
import { createTheme, ThemeContext } from './theme';

// Before an organisation is open, no screen shows an amount.
const FALLBACK_CURRENCY = 'EUR';

function LanguageProvider({ children }) {
  const dispatch = useDispatch();
  const services = useServices();
  const language = useSelector(selectPreferences).language ?? matchLanguage(services.getDeviceLanguages());
  const currency = useSelector(selectCurrency) ?? FALLBACK_CURRENCY;
  const timeZone = useSelector(selectTimeZone);
  const today = useSelector(selectToday);
  const isWorkspaceOpen = useSelector(selectIsWorkspaceOpen);
  const [i18n] = useState(() => createI18n(language));
  const formatters = useMemo(
    () => createFormatters({ language, currency, timeZone, today, t: i18n.getFixedT(language) }),
    [language, currency, timeZone, today, i18n],
  );

  useEffect(() => {
    i18n.changeLanguage(language);
  }, [i18n, language]);

  useEffect(() => {
    // After a failed write, the next start reports it again.
    if (isWorkspaceOpen) dispatch(reportLanguage(language)).catch(() => {});
  }, [dispatch, isWorkspaceOpen, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormatContext value={formatters}>{children}</FormatContext>
    </I18nextProvider>
  );
}

/** Fills the language, format and theme contexts from the preferences and the open organisation. */
export function AppProviders({ children }) {
  const { appearance } = useSelector(selectPreferences);
  const systemScheme = useColorScheme();
  const brandColor = useSelector((state) => selectOrganisation(state)?.brandColor);
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = useMemo(() => createTheme(brandColor, isDark), [brandColor, isDark]);

  return (
    <LanguageProvider>
      <ThemeContext value={theme}>
        <FeedbackProvider>
          <PaperProvider theme={theme.paperTheme}>
            <SheetHost>{children}</SheetHost>
          </PaperProvider>
        </FeedbackProvider>
      </ThemeContext>
    </LanguageProvider>
  );
}
