import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LANGUAGES, type Language } from '../../../../domain/languages';
import { RadioRow } from '../../../components/forms/RadioRow';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useFormat } from '../../../components/useFormat';
import { useServices } from '../../../context/hooks';

/** Never translated, so that anyone can find their own. */
const OWN_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
  it: 'Italiano',
  pt: 'Português',
  pl: 'Polski',
  nl: 'Nederlands',
};

export function LanguageRow() {
  const { t } = useTranslation('account');
  const { language: current } = useFormat();
  const services = useServices();
  const [isChoosing, setIsChoosing] = useState(false);

  function choose(language: Language) {
    setIsChoosing(false);
    void services.language.choose(language);
  }

  return (
    <>
      <ListRow
        icon="translate"
        title={t('settings.language')}
        subtitle={OWN_NAMES[current]}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet
        visible={isChoosing}
        padded={false}
        title={t('settings.language')}
        onClose={() => setIsChoosing(false)}
      >
        <View role="radiogroup" aria-label={t('settings.language')}>
          {LANGUAGES.map(language => (
            <RadioRow
              key={language}
              title={OWN_NAMES[language]}
              checked={language === current}
              onPress={() => choose(language)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
