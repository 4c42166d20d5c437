import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '../ui/index.ts';

export function LanguageButton(): ReactNode {
  const { t, i18n } = useTranslation();
  return (
    <HeaderButton
      label={t('auth.otherLanguage')}
      onPress={() => i18n.changeLanguage(i18n.language === 'tr' ? 'en' : 'tr')}
    />
  );
}
